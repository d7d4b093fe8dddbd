import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateArtwork } from '../components/artwork/StateArtwork';
import { Footnote } from '../components/Footnote';
import { RadioCard } from '../components/RadioCard';
import { Screen } from '../components/Screen';
import { LANGUAGES } from '../domain/language';
import { useLanguage } from '../hooks/useLanguage';
import { useSaveSettings } from '../hooks/useSaveSettings';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'language' });
  const currentLanguage = useLanguage();
  const saveSettings = useSaveSettings();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <View style={styles.artwork}>
        <StateArtwork icon="globe-outline" />
      </View>
      <View role="radiogroup" aria-label={t('title')} style={styles.options}>
        {LANGUAGES.map((language) => (
          <RadioCard
            key={language}
            label={t(`names.${language}`)}
            isSelected={language === currentLanguage}
            onPress={() => saveSettings({ language })}
          />
        ))}
      </View>
      <Footnote icon="information-circle-outline">{t('note')}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { paddingVertical: spacing.md },
  options: { gap: spacing.sm },
});
