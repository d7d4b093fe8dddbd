import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertStatus } from '../../domain/alertEvent';
import type { Contact } from '../../domain/contact';
import { formatContactPhone, getPhoneKind } from '../../domain/contactPhone';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useAppContext';
import { spacing } from '../../theme';
import { PhoneKindTag } from '../contacts/PhoneKindTag';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { STATUS_APPEARANCE } from './statusAppearance';

type Props = {
  contact: Contact;
  /** Replaces the name, and hides the number and Call, whose fallback sheet shows the number. */
  alias: string | null;
  /** The outcome of the last separate send to `contact`. */
  status: AlertStatus | undefined;
  onSend(): void;
};

export function RecipientActionsRow({ contact, alias, status, onSend }: Props): ReactNode {
  const { t } = useTranslation('alert');
  const { call } = useStores();
  const name = alias ?? contact.name;
  const visiblePhone = alias === null ? formatContactPhone(contact.phone) : null;
  useAnnouncement(status ? `${name}: ${t(`status.${status}`)}` : null);

  const actions = (
    <View style={styles.actions}>
      {getPhoneKind(contact.phone) !== 'landline' && (
        <IconButton
          variant="tonal"
          icon="chatbubble"
          label={t('outcome.textContact', { name })}
          onPress={onSend}
        />
      )}
      {visiblePhone !== null && (
        <IconButton
          variant="tonal"
          icon="call"
          label={t('outcome.callContact', { name })}
          onPress={() => call.dialPhone(visiblePhone)}
        />
      )}
    </View>
  );

  return (
    <ListRow title={name} description={visiblePhone} trailing={actions}>
      <PhoneKindTag phone={contact.phone} />
      {status && <Tag tone={STATUS_APPEARANCE[status].tone} label={t(`status.${status}`)} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
