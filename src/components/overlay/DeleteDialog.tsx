import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel?: string;
  onConfirm(): void;
  onDismiss(): void;
};

export function DeleteDialog({ confirmLabel, onConfirm, ...dialogProps }: Props): ReactNode {
  const { t } = useTranslation();
  const label = confirmLabel ?? t('actions.delete');
  return (
    <Dialog
      {...dialogProps}
      icon="trash-outline"
      tone="danger"
      actions={[{ variant: 'danger', label, onPress: onConfirm }]}
    />
  );
}
