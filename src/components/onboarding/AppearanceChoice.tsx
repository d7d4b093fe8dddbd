import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDiscreetMode } from '../../hooks/useAppContext';
import { useSaveSettingsBestEffort } from '../../hooks/useSaveSettings';
import { spacing } from '../../theme';
import { Footnote } from '../Footnote';
import { RadioCard } from '../RadioCard';
import { HomeThumbnail } from './HomeThumbnail';

export function AppearanceChoice(): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'appearance' });
  const saveSettings = useSaveSettingsBestEffort();
  const discreetMode = useDiscreetMode();

  function renderOption(label: string, isDiscreet: boolean): ReactNode {
    return (
      <View style={styles.cell}>
        <RadioCard
          label={label}
          illustration={<HomeThumbnail isDiscreet={isDiscreet} />}
          isSelected={isDiscreet === discreetMode}
          onPress={() => saveSettings({ discreetMode: isDiscreet })}
        />
      </View>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('title')} style={styles.group}>
        {renderOption(t('standard'), false)}
        {renderOption(t('discreet'), true)}
      </View>
      <Footnote icon="information-circle-outline">{t('note')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // An option takes the whole row when its label needs more than half of it.
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
