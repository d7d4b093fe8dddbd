import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/useAppContext';
import { useContacts } from '../../hooks/useContacts';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { Dialog } from '../overlay/Dialog';
import { SwitchRow } from './SwitchRow';

/** Turning it on exposes the recipients without the PIN, so it asks for confirmation. */
export function LockScreenAlertRow(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'lockScreenAlert' });
  const saveSettings = useSaveSettings();
  const isEnabled = useSettings((settings) => settings.alertOnLockScreen);
  const hasContacts = useContacts().length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  function saveChoice(alertOnLockScreen: boolean): void {
    setIsConfirming(false);
    void saveSettings({ alertOnLockScreen });
  }

  return (
    <>
      <SwitchRow
        icon="paper-plane-outline"
        title={t('title')}
        description={t(isEnabled && !hasContacts ? 'withoutContacts' : 'description')}
        isChecked={isEnabled}
        onChange={(isChecked) => (isChecked ? setIsConfirming(true) : saveChoice(false))}
      />
      {isConfirming && (
        <Dialog
          icon="paper-plane-outline"
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          actions={[{ label: t('confirm'), onPress: () => saveChoice(true) }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
