import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LockScreenAlert } from '../components/alert/LockScreenAlert';
import { Button } from '../components/Button';
import { ForgottenPinSheet } from '../components/pin/ForgottenPinSheet';
import { GradientHeaderButton } from '../components/pin/GradientHeaderButton';
import { LockActions } from '../components/pin/LockActions';
import { PinVerification } from '../components/pin/PinVerification';
import { CoveredContext } from '../hooks/useAnnouncement';
import { useServices, useStores } from '../hooks/useAppContext';
import { useBackButton } from '../hooks/useBackButton';
import { useSizeClasses } from '../hooks/useSizeClasses';

export function LockScreen(): ReactNode {
  const { t } = useTranslation('lock');
  const { lifecycle } = useServices();
  const { session } = useStores();
  const { isCompact } = useSizeClasses();
  const [isAlertOpen, setIsAlertOpen] = useState(false);
  const [isForgottenPinOpen, setIsForgottenPinOpen] = useState(false);

  // A field of the covered screen may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);
  // The lock can mount under an open call sheet, which keeps Back.
  useBackButton(lifecycle.moveToBackground, !use(CoveredContext) && !isAlertOpen);

  if (isAlertOpen) return <LockScreenAlert onClose={() => setIsAlertOpen(false)} />;

  const forgottenPinAction = {
    label: t('forgotten.action'),
    onPress: () => setIsForgottenPinOpen(true),
  };
  return (
    <>
      <PinVerification
        title={t('title')}
        onVerified={session.unlock}
        headerControls={isCompact && <GradientHeaderButton {...forgottenPinAction} />}
        belowKeypad={!isCompact && <Button variant="text" {...forgottenPinAction} />}
        footer={<LockActions onOpenAlert={() => setIsAlertOpen(true)} />}
      />
      {isForgottenPinOpen && <ForgottenPinSheet onDismiss={() => setIsForgottenPinOpen(false)} />}
    </>
  );
}
