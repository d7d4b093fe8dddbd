import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '../../domain/contact';
import { useStores } from '../../hooks/useAppContext';
import { Button } from '../Button';
import { DeleteDialog } from '../overlay/DeleteDialog';

type Props = { contact: Contact; onDeleted(): void };

export function DeleteContactButton({ contact, onDeleted }: Props): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { contacts, toast } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteContact(): Promise<void> {
    setIsConfirming(false);
    const isDeleted = await contacts.deleteContact(contact.id);
    toast.showToast(t(isDeleted ? 'deletion.done' : 'common:storage.deleteFailed'));
    if (isDeleted) onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('deletion.title', { name: contact.name })}
          message={t('deletion.message')}
          onConfirm={deleteContact}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
