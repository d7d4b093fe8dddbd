import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  useFormState,
  useWatch,
  type Control,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTACT_PHONE_PATTERN, type ContactDetails } from '../../domain/contact';
import type { ContactFormValues } from '../../domain/contactForm';
import { getPhoneKind, normalizePhone } from '../../domain/contactPhone';
import { spacing } from '../../theme';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

type ContactControl = Control<ContactFormValues, unknown, ContactDetails>;
type FieldProps = ComponentProps<typeof TextField> & {
  control: ContactControl;
  name: keyof ContactFormValues;
};

function ContactField({ control, name, ...inputProps }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

function PhoneKindNotice({ control }: { control: ContactControl }): ReactNode {
  const { t } = useTranslation('contacts');
  const phone = normalizePhone(useWatch({ control, name: 'phone' }));
  const { errors, touchedFields, dirtyFields } = useFormState({ control, name: 'phone' });
  const phoneKind = getPhoneKind(phone);
  if (errors.phone || !CONTACT_PHONE_PATTERN.test(phone) || phoneKind === 'mobile') return null;
  // Every number is unrecognized until its last digit is typed.
  const isBeingTyped = dirtyFields.phone && !touchedFields.phone;
  if (phoneKind === 'unrecognized' && isBeingTyped) return null;
  return <Notice isAnnounced tone="warning" message={t(`phoneNote.${phoneKind}`)} />;
}

type Props = { form: UseFormReturn<ContactFormValues, unknown, ContactDetails>; onSubmit(): void };

export function ContactFields({ form: { control, setFocus }, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('contacts', { keyPrefix: 'form' });
  return (
    <View style={styles.fields}>
      <ContactField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <ContactField
        control={control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('relationship')}
      />
      <PhoneKindNotice control={control} />
      <ContactField
        control={control}
        name="relationship"
        label={t('relationship')}
        placeholder={t('relationshipPlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg, marginVertical: spacing.sm } });
