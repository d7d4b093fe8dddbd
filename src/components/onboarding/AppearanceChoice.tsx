import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDiscreetMode } from '../../hooks/useAppContext';
import { useSaveSettingsBestEffort } from '../../hooks/useSaveSettings';
import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Footnote } from '../Footnote';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { HomeThumbnail } from './HomeThumbnail';

function AppearanceOption({
  label,
  isDiscreet,
}: {
  label: string;
  isDiscreet: boolean;
}): ReactNode {
  const styles = useStyles();
  const saveSettings = useSaveSettingsBestEffort();
  const isSelected = useDiscreetMode() === isDiscreet;
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => saveSettings({ discreetMode: isDiscreet })}
      style={[styles.option, isSelected && styles.selected]}
    >
      <HomeThumbnail isDiscreet={isDiscreet} />
      <View style={styles.labelRow}>
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function AppearanceChoice(): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'appearance' });
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={t('title')} style={styles.group}>
        <AppearanceOption label={t('standard')} isDiscreet={false} />
        <AppearanceOption label={t('discreet')} isDiscreet />
      </View>
      <Footnote icon="information-circle-outline">{t('note')}</Footnote>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // An option takes the whole row when its label needs more than half of it.
  option: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
