import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Shown above a smaller label. */
  illustration?: ReactNode;
};

/** One option of a `radiogroup`. */
export function RadioCard({ label, isSelected, onPress, illustration }: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const iconAndLabel = (
    <>
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={color} />
      <AppText
        variant={illustration ? 'captionStrong' : 'subheading'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.card,
        illustration ? styles.illustrated : styles.plain,
        isSelected && styles.selected,
      ]}
    >
      {illustration}
      {illustration ? <View style={styles.caption}>{iconAndLabel}</View> : iconAndLabel}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderWidth: 1.5, borderColor: colors.outline, backgroundColor: colors.surface },
  plain: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  illustrated: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.card },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
