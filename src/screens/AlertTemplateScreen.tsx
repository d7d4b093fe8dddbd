import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { TemplatePreview } from '../components/alert/TemplatePreview';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { FormExitGuard } from '../components/FormExitGuard';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { MAX_ALERT_TEMPLATE_LENGTH, settingsSchema } from '../domain/settings';
import { useSettings, useStores } from '../hooks/useAppContext';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

const templateFormSchema = z.pick(settingsSchema, { alertTemplate: true });

export function AlertTemplateScreen({ navigation }: ScreenProps<'AlertTemplate'>): ReactNode {
  const { t } = useTranslation(['alert', 'common']);
  const { settings, toast } = useStores();
  const defaultTemplate = t('sms.defaultTemplate');
  const savedTemplate = useSettings(({ alertTemplate }) => alertTemplate);
  const [isComplete, setIsComplete] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { alertTemplate: savedTemplate || defaultTemplate },
    resolver: zodResolver(templateFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'alertTemplate' });
  const { ref, value: template, onChange: setTemplate } = field;
  const limit = MAX_ALERT_TEMPLATE_LENGTH;

  async function saveTemplate(): Promise<void> {
    const text = template.trim();
    // The default is stored as an empty string, so that it follows the language.
    const alertTemplate = text === defaultTemplate ? '' : text;
    const isSaved = await settings.saveSettings({ alertTemplate });
    toast.showToast(t(isSaved ? 'template.saved' : 'common:storage.saveFailed'));
    setIsComplete(isSaved);
  }

  const saveButton = (
    <Button
      label={t('common:actions.save')}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(saveTemplate)}
    />
  );

  return (
    <Screen title={t('template.title')} onBack={navigation.goBack} footer={saveButton}>
      <TextField
        multiline
        ref={ref}
        label={t('template.label')}
        placeholder={defaultTemplate}
        value={template}
        error={fieldState.invalid ? t('template.tooLong', { limit }) : undefined}
        onChangeText={setTemplate}
      />
      <View style={styles.toolbar}>
        <AppText variant="caption" color={fieldState.invalid ? 'danger' : 'textMuted'}>
          {t('template.counter', { length: [...template].length, limit })}
        </AppText>
        <Chip
          icon="refresh"
          label={t('template.reset')}
          onPress={() => setTemplate(defaultTemplate)}
        />
      </View>
      <TemplatePreview template={template} />
      <FormExitGuard hasChanges={formState.isDirty} isComplete={isComplete} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
