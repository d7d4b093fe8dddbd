import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ContactFields } from '../components/contacts/ContactFields';
import { DeleteContactButton } from '../components/contacts/DeleteContactButton';
import { DeviceContactPicker } from '../components/contacts/DeviceContactPicker';
import { FormExitGuard } from '../components/FormExitGuard';
import { Footnote } from '../components/Footnote';
import { Screen } from '../components/Screen';
import type { ContactDetails } from '../domain/contact';
import { createContactFormSchema, getContactFormValues } from '../domain/contactForm';
import { useStores } from '../hooks/useAppContext';
import { useContacts } from '../hooks/useContacts';
import type { ScreenProps } from '../navigation/routes';

const PICKED_VALUE_OPTIONS = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

export function ContactFormScreen({ navigation, route }: ScreenProps<'ContactForm'>): ReactNode {
  const { t } = useTranslation('contacts');
  const { t: translateCommon } = useTranslation();
  const stores = useStores();
  const contacts = useContacts();
  // Kept in state, so that the screen does not change while it closes after a deletion.
  const [editedContact] = useState(() => contacts.find(({ id }) => id === route.params?.contactId));
  const [isComplete, setIsComplete] = useState(false);

  const otherContacts = contacts.filter(({ id }) => id !== editedContact?.id);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: getContactFormValues(editedContact),
    resolver: zodResolver(createContactFormSchema(otherContacts, t)),
  });
  const { isDirty, isSubmitting } = form.formState;
  const isBusy = isSubmitting || isComplete;

  async function saveContact(details: ContactDetails): Promise<void> {
    const isSaved = await (editedContact
      ? stores.contacts.updateContact(editedContact.id, details)
      : stores.contacts.addContact(details));
    stores.toast.showToast(isSaved ? t('form.saved') : translateCommon('storage.saveFailed'));
    setIsComplete(isSaved);
  }

  function submitForm(): void {
    if (!isBusy) void form.handleSubmit(saveContact)();
  }

  function fillPickedContact(name: string, phone: string): void {
    form.setValue('name', name, PICKED_VALUE_OPTIONS);
    form.setValue('phone', phone, phone === '' ? undefined : PICKED_VALUE_OPTIONS);
  }

  return (
    <Screen
      title={t(editedContact ? 'form.editTitle' : 'form.addTitle')}
      onBack={navigation.goBack}
      footer={
        <Button label={translateCommon('actions.save')} isBusy={isBusy} onPress={submitForm} />
      }
    >
      {!editedContact && <DeviceContactPicker onPick={fillPickedContact} />}
      <ContactFields form={form} onSubmit={submitForm} />
      <Footnote icon="lock-closed-outline">{t('form.privacyNote')}</Footnote>
      {editedContact && (
        <DeleteContactButton contact={editedContact} onDeleted={() => setIsComplete(true)} />
      )}
      <FormExitGuard hasChanges={isDirty} isComplete={isComplete} />
    </Screen>
  );
}
