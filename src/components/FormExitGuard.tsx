import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';
import { Dialog } from './overlay/Dialog';

type Props = { hasChanges: boolean; isComplete: boolean };

/** Asks before a screen with unsaved changes closes, and closes it once `isComplete`. */
export function FormExitGuard({ hasChanges, isComplete }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConfirming, closeConfirmation, leaveScreen } = useLeaveConfirmation(
    hasChanges && !isComplete,
  );

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  if (!isConfirming) return null;
  return (
    <Dialog
      icon="create-outline"
      tone="warning"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      actions={[
        {
          variant: 'danger',
          label: t('actions.discard'),
          onPress: () => leaveScreen(CommonActions.goBack()),
        },
      ]}
      dismissLabel={t('unsaved.keepEditing')}
      onDismiss={closeConfirmation}
    />
  );
}
