import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatContactPhone, normalizePhone } from '../../domain/contactPhone';
import { useServices } from '../../hooks/useAppContext';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { PhoneKindTag } from './PhoneKindTag';

type Props = { onPick(name: string, formattedPhone: string): void };
type PickerError = 'denied' | 'blocked' | 'failed' | 'noPhone';

export function DeviceContactPicker({ onPick }: Props): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { contactPicker, linking } = useServices();
  const [error, setError] = useState<PickerError | null>(null);
  const [phoneChoice, setPhoneChoice] = useState<{ name: string; phones: string[] } | null>(null);
  const closeSheet = (): void => setPhoneChoice(null);

  function selectPhone(name: string, phone: string): void {
    closeSheet();
    onPick(name, formatContactPhone(phone));
  }

  async function pickContact(): Promise<void> {
    const result = await contactPicker.pickContact().catch(() => null);
    if (result === null) return setError('failed');
    if (result.kind === 'denied') return setError(result.canAskAgain ? 'denied' : 'blocked');
    if (result.kind === 'cancelled') return setError(null);

    // Messaging apps add their own copy of a number to the device's contact.
    const phones = [...new Set(result.phones.map(normalizePhone))];
    setError(phones.length === 0 ? 'noPhone' : null);
    if (phones.length > 1) setPhoneChoice({ name: result.name, phones });
    else selectPhone(result.name, phones[0] ?? '');
  }

  const settingsAction = {
    label: t('common:actions.openSystemSettings'),
    onPress: linking.openSystemSettings,
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon="person-add-outline"
          title={t('picker.action')}
          description={t('picker.reason')}
          onPress={pickContact}
        />
      </ListGroup>
      {error !== null && (
        <Notice
          isAnnounced
          tone="warning"
          message={t(`picker.${error === 'blocked' ? 'denied' : error}`)}
          action={error === 'blocked' ? settingsAction : undefined}
        />
      )}
      {phoneChoice !== null && (
        <Sheet
          title={t('picker.choosePhone')}
          onDismiss={closeSheet}
          footer={<Button variant="text" label={t('common:actions.cancel')} onPress={closeSheet} />}
        >
          <ListGroup>
            {phoneChoice.phones.map((phone) => (
              <ListRow
                key={phone}
                icon="call-outline"
                title={formatContactPhone(phone)}
                onPress={() => selectPhone(phoneChoice.name, phone)}
              >
                <PhoneKindTag phone={phone} />
              </ListRow>
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
