import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LockScreenAlert } from '../components/alert/LockScreenAlert';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { EmergencyCallButton } from '../components/call/EmergencyCallButton';
import { ForgottenPinDialog } from '../components/pin/ForgottenPinDialog';
import { GradientHeaderButton } from '../components/pin/GradientHeaderButton';
import { PinVerification } from '../components/pin/PinVerification';
import { useDiscreetMode, useServices, useSettings, useStores } from '../hooks/useAppContext';
import { useBackButton } from '../hooks/useBackButton';
import { useContacts } from '../hooks/useContacts';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';

export function LockScreen(): ReactNode {
  const { t } = useTranslation('lock');
  const { lifecycle } = useServices();
  const { session } = useStores();
  const isDiscreet = useDiscreetMode();
  const isCompact = useIsCompactHeight();
  const isAlertEnabled = useSettings((settings) => settings.alertOnLockScreen);
  const hasContacts = useContacts().length > 0;
  const [isAlertOpen, setIsAlertOpen] = useState(false);
  const [isForgottenPinOpen, setIsForgottenPinOpen] = useState(false);

  // A field of the covered screen may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(lifecycle.moveToBackground);

  function unlockApp(): void {
    // A Quick Exit during the verification keeps the app locked.
    if (!session.getState().isExited) session.unlock();
  }

  if (isAlertOpen) return <LockScreenAlert onClose={() => setIsAlertOpen(false)} />;

  const forgottenPinAction = {
    label: t('forgotten.action'),
    onPress: () => setIsForgottenPinOpen(true),
  };
  return (
    <>
      <PinVerification
        title={t('title')}
        onVerified={unlockApp}
        headerControls={isCompact && <GradientHeaderButton {...forgottenPinAction} />}
        belowKeypad={!isCompact && <Button variant="text" {...forgottenPinAction} />}
        footer={
          <ButtonRow>
            <EmergencyCallButton />
            {isAlertEnabled && hasContacts && (
              <Button
                variant={isDiscreet ? 'tonal' : 'primary'}
                icon="paper-plane"
                label={t(isDiscreet ? 'discreetAlert' : 'alert')}
                onPress={() => setIsAlertOpen(true)}
              />
            )}
          </ButtonRow>
        }
      />
      {isForgottenPinOpen && <ForgottenPinDialog onDismiss={() => setIsForgottenPinOpen(false)} />}
    </>
  );
}
