import type { ReactNode } from 'react';

import type { Contact } from '../../domain/contact';
import { formatContactPhone } from '../../domain/contactPhone';
import { ListRow } from '../ListRow';
import { ContactAvatar } from './ContactAvatar';
import { PhoneKindTag } from './PhoneKindTag';

type Props = { contact: Contact; onPress?(): void };

export function ContactRow({ contact, onPress }: Props): ReactNode {
  const { name, phone, relationship } = contact;
  return (
    <ListRow
      title={name}
      description={[formatContactPhone(phone), relationship].filter(Boolean).join(' · ')}
      leading={<ContactAvatar name={name} />}
      onPress={onPress}
    >
      <PhoneKindTag phone={phone} />
    </ListRow>
  );
}
