import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAllDataDialog } from '../DeleteAllDataDialog';
import { Dialog } from '../overlay/Dialog';

/** A forgotten PIN leads only to "Delete all my data", which asks for its own confirmation. */
export function ForgottenPinDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (isConfirmingDeletion) return <DeleteAllDataDialog onDismiss={onDismiss} />;
  return (
    <Dialog
      icon="key-outline"
      title={t('forgotten.title')}
      message={t('forgotten.message')}
      actions={[
        {
          variant: 'outlined',
          label: t('common:deleteAll.action'),
          onPress: () => setIsConfirmingDeletion(true),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
