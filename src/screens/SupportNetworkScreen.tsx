import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { AgreementsSection } from '../components/contacts/AgreementsSection';
import { AlertSetupSection } from '../components/contacts/AlertSetupSection';
import { ContactRow } from '../components/contacts/ContactRow';
import { EmptyState } from '../components/EmptyState';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { RecordGuard } from '../components/RecordGuard';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { MAX_CONTACT_COUNT } from '../domain/contact';
import { useStores } from '../hooks/useAppContext';
import type { ScreenProps } from '../navigation/routes';

export function SupportNetworkScreen({ navigation }: ScreenProps<'SupportNetwork'>): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const contactsStore = useStores().contacts;
  const { status, data: contacts } = useStore(contactsStore);
  const contactCount = contacts.length;
  const isFull = contactCount >= MAX_CONTACT_COUNT;

  const addButton = (
    <Button icon="person-add" label={t('add')} onPress={() => navigation.navigate('ContactForm')} />
  );

  return (
    <Screen
      title={t('common:features.contacts')}
      onBack={navigation.goBack}
      footer={status === 'ready' && !isFull && addButton}
    >
      <RecordGuard store={contactsStore}>
        {contactCount === 0 ? (
          <EmptyState
            icon="people-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage', { limit: MAX_CONTACT_COUNT })}
          />
        ) : (
          <Section title={t('listTitle', { contactCount, limit: MAX_CONTACT_COUNT })}>
            {isFull && <Notice message={t('limitReached', { limit: MAX_CONTACT_COUNT })} />}
            <ListGroup>
              {contacts.map((contact) => (
                <ContactRow
                  key={contact.id}
                  contact={contact}
                  onPress={() => navigation.navigate('ContactForm', { contactId: contact.id })}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        <AlertSetupSection hasContacts={contactCount > 0} />
        <AgreementsSection />
      </RecordGuard>
    </Screen>
  );
}
