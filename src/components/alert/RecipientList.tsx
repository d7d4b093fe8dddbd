import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '../../domain/contact';
import { useUsableHeight } from '../../hooks/useUsableHeight';
import { ContactRow } from '../contacts/ContactRow';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const CONTACT_ROW_HEIGHT = 68;
/** The header, the message and the footer. */
const RESERVED_HEIGHT = 436;

type Props = { contacts: Contact[]; isOnLockScreen: boolean };

/** One row per contact, or one summary row when the rows would push the message off the screen. */
export function RecipientList({ contacts, isOnLockScreen }: Props): ReactNode {
  const { t } = useTranslation('alert');
  const availableHeight = useUsableHeight() - RESERVED_HEIGHT;

  if (isOnLockScreen || contacts.length * CONTACT_ROW_HEIGHT > availableHeight) {
    return (
      <ListGroup>
        <ListRow
          icon="people-outline"
          title={t('contactCount', { count: contacts.length })}
          description={
            isOnLockScreen ? t('concealedRecipients') : contacts.map(({ name }) => name).join(', ')
          }
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
    </ListGroup>
  );
}
