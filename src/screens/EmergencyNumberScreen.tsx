import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { LargePhoneNumber } from '../components/call/LargePhoneNumber';
import { Card } from '../components/Card';
import { FormExitGuard } from '../components/FormExitGuard';
import { Footnote } from '../components/Footnote';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import {
  emergencyNumberFormSchema,
  type EmergencyNumberError,
  type EmergencyNumberForm,
} from '../domain/emergencyNumber';
import { CITY_EMERGENCY_NUMBER } from '../domain/settings';
import { useStores } from '../hooks/useAppContext';
import { useEmergencyNumber } from '../hooks/useEmergencyNumber';
import type { ScreenProps } from '../navigation/routes';

export function EmergencyNumberScreen({ navigation }: ScreenProps<'EmergencyNumber'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'emergencyNumber' });
  const { t: translateCommon } = useTranslation();
  const { settings, toast } = useStores();
  const storedNumber = useEmergencyNumber();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit } = useForm<EmergencyNumberForm>({
    resolver: zodResolver(emergencyNumberFormSchema),
    defaultValues: { emergencyNumber: storedNumber },
  });
  const { field, fieldState } = useController({ control, name: 'emergencyNumber' });
  const errorCode = fieldState.error?.message as EmergencyNumberError | undefined;

  async function saveNumber(form: EmergencyNumberForm): Promise<void> {
    const isStored = await settings.saveSettings(form);
    toast.showToast(isStored ? t('saved') : translateCommon('storage.saveFailed'));
    setIsSaved(isStored);
  }
  const submitForm = (): Promise<void> => handleSubmit(saveNumber)();

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={<Button label={translateCommon('actions.save')} onPress={submitForm} />}
    >
      <Card>
        <TextField
          label={t('label')}
          hint={t('hint')}
          error={errorCode && t(`errors.${errorCode}`)}
          inputMode="tel"
          enterKeyHint="done"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Card>
        <AppText variant="captionStrong" isCentered>
          {t('current')}
        </AppText>
        <LargePhoneNumber phone={storedNumber} tone="primary" />
        {storedNumber !== CITY_EMERGENCY_NUMBER && (
          <Button
            variant="outlined"
            icon="refresh"
            label={t('reset', { phone: CITY_EMERGENCY_NUMBER })}
            onPress={() => saveNumber({ emergencyNumber: CITY_EMERGENCY_NUMBER })}
          />
        )}
      </Card>
      <Footnote icon="information-circle-outline">{t('note')}</Footnote>
      <FormExitGuard hasChanges={fieldState.isDirty} isComplete={isSaved} />
    </Screen>
  );
}
