import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPin } from '../../domain/settings';
import { useDiscreetMode, useSettings } from '../../hooks/useAppContext';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { LockScreenAlertRow } from './LockScreenAlertRow';
import { SwitchRow } from './SwitchRow';

export function ProtectionSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const isPinSet = useSettings(hasPin);
  const isDiscreet = useDiscreetMode();
  const intent = isPinSet ? 'change' : 'create';
  return (
    <ListGroup>
      <ListRow
        icon="keypad-outline"
        title={t(`pin.${intent}`)}
        description={t(isPinSet ? 'pin.enabled' : 'pin.disabled')}
        onPress={() => navigation.navigate('PinSetup', { intent })}
      />
      {isPinSet && (
        <ListRow
          icon="lock-open-outline"
          title={t('pin.remove')}
          onPress={() => navigation.navigate('PinSetup', { intent: 'remove' })}
        />
      )}
      {isPinSet && <LockScreenAlertRow />}
      <SwitchRow
        icon="eye-off-outline"
        title={t('discreetMode.title')}
        description={t('discreetMode.description')}
        isChecked={isDiscreet}
        onChange={(discreetMode) => saveSettings({ discreetMode })}
      />
    </ListGroup>
  );
}
