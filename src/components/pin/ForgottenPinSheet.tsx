import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { StateArtwork } from '../artwork/StateArtwork';
import { Button } from '../Button';
import { DeleteAllDataDialog } from '../DeleteAllDataDialog';
import { Sheet } from '../overlay/Sheet';

/**
 * A forgotten PIN leads only to "Delete all my data". This is a sheet because a dialog's button
 * would lie where the confirmation's appears, and a double tap would delete everything.
 */
export function ForgottenPinSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (isConfirmingDeletion) return <DeleteAllDataDialog onDismiss={onDismiss} />;
  return (
    <Sheet
      title={t('forgotten.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label={t('common:actions.cancel')} onPress={onDismiss} />
          <Button
            variant="dangerText"
            label={t('common:deleteAll.action')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      }
    >
      <StateArtwork icon="key-outline" hasCloud />
      <AppText isCentered>{t('forgotten.message')}</AppText>
    </Sheet>
  );
}
