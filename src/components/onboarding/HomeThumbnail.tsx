import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSizeClasses } from '../../hooks/useSizeClasses';
import { gradients, makeStyles, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A miniature of Home in the standard or the discreet look. */
export function HomeThumbnail({ isDiscreet }: { isDiscreet: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useSizeClasses();
  return (
    <View aria-hidden testID="chrome" style={styles.thumbnail}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {t(isDiscreet ? 'discreetAppName' : 'appName')}
      </AppText>
      <View style={[styles.callCard, isDiscreet && styles.discreetCallCard]}>
        <Icon name="call" size={sizes.iconSmall} color="onBrand" />
        <View style={styles.callLabel} />
      </View>
      {!isCompact && (
        <View style={styles.tiles}>
          <View style={styles.tile}>
            <Icon name="clipboard-outline" size={sizes.iconSmall} />
          </View>
          <View style={styles.tile}>
            <Icon name="book-outline" size={sizes.iconSmall} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thumbnail: {
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  callCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: gradients.emergency[0],
  },
  discreetCallCard: { backgroundColor: gradients.tile[0] },
  callLabel: { width: 44, height: 6, borderRadius: radii.pill, backgroundColor: colors.onBrand },
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
