import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './overlay/Dialog';

type Props = { hasChanges: boolean; isComplete: boolean };

/** Asks before a screen with unsaved changes closes, and closes it once `isComplete`. */
export function FormExitGuard({ hasChanges, isComplete }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isComplete, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  if (blockedAction === null) return null;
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
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      dismissLabel={t('unsaved.keepEditing')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
