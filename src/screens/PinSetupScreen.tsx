import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '../components/call/EmergencyCallButton';
import { GradientBackButton } from '../components/pin/GradientHeaderButton';
import { PinCreation } from '../components/pin/PinCreation';
import type { PinEntrySlots } from '../components/pin/PinEntry';
import { PinVerification } from '../components/pin/PinVerification';
import { hasPin } from '../domain/settings';
import { useSettings, useStores } from '../hooks/useAppContext';
import { usePinActions } from '../hooks/usePinActions';
import type { ScreenProps } from '../navigation/routes';

export function PinSetupScreen({ navigation, route }: ScreenProps<'PinSetup'>): ReactNode {
  const { intent } = route.params;
  const { t } = useTranslation(['lock', 'common']);
  const { toast } = useStores();
  const { removePin } = usePinActions();
  const isPinSet = useSettings(hasPin);
  const [needsCurrentPin, setNeedsCurrentPin] = useState(isPinSet);

  function finishSetup(): void {
    toast.showToast(t(`${intent}.done`));
    navigation.goBack();
  }

  async function confirmRemoval(): Promise<void> {
    if (await removePin()) finishSetup();
    else toast.showToast(t('common:storage.saveFailed'));
  }

  const slots: PinEntrySlots = {
    headerControls: <GradientBackButton onPress={navigation.goBack} />,
    footer: <EmergencyCallButton />,
  };
  const isRemoving = intent === 'remove';
  return isRemoving || needsCurrentPin ? (
    <PinVerification
      {...slots}
      title={t('currentPinTitle')}
      message={t(isRemoving ? 'remove.message' : 'change.message')}
      onVerified={isRemoving ? confirmRemoval : () => setNeedsCurrentPin(false)}
    />
  ) : (
    <PinCreation {...slots} title={t(`${intent}.title`)} onSaved={finishSetup} />
  );
}
