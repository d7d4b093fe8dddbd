import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useSaveSettingsBestEffort } from '../../hooks/useSaveSettings';
import { GradientHeaderButton } from '../pin/GradientHeaderButton';

/** Shows the other language under its own name, and switches to it. */
export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation(['onboarding', 'settings']);
  const saveSettings = useSaveSettingsBestEffort();
  const otherLanguage = useLanguage() === 'es' ? 'en' : 'es';
  return (
    <GradientHeaderButton
      icon="globe-outline"
      label={t(`settings:language.names.${otherLanguage}`)}
      accessibilityHint={t('languageHint')}
      onPress={() => saveSettings({ language: otherLanguage })}
    />
  );
}
