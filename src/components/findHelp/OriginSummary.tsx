import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCoordinates } from '../../domain/coordinates';
import { isApproximateOrigin, type Origin } from '../../domain/origin';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useAppContext';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export type OriginRelation = 'near' | 'from';

type Props = { origin: Origin; relation: OriginRelation };

const ADDRESS_CREDIT = '©\u00A0OpenStreetMap';

/** Shows what was understood, and the other readings of an ambiguous address. */
export function OriginSummary({ origin, relation }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const styles = useStyles();
  const { geo } = useStores();
  const { hasLargeText } = useSizeClasses();
  const address = origin.kind === 'address' ? origin : null;
  const title = address
    ? t(`origin.${relation}.address`, { label: address.label })
    : t(`origin.${relation}.device`);
  const notes = [isApproximateOrigin(origin) && t('origin.approximate'), address && ADDRESS_CREDIT];
  const note = notes.filter(Boolean).join(' · ');
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityHint={hasLargeText ? t('origin.change') : undefined}
        onPress={() => geo.startAddressEntry()}
        style={styles.row}
      >
        <Icon name={address ? 'location' : 'navigate'} size={20} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="control" style={styles.text}>
              {title}
            </AppText>
            {hasLargeText ? (
              <Icon name="pencil" />
            ) : (
              <AppText variant="captionStrong" color="primary">
                {t('origin.change')}
              </AppText>
            )}
          </View>
          {note !== '' && <AppText variant="caption">{note}</AppText>}
        </View>
      </Touchable>
      {address && address.alternatives.length > 0 && (
        <View style={styles.alternatives}>
          <AppText variant="captionStrong" color="textMuted" style={styles.alternativesTitle}>
            {t('origin.alternatives')}
          </AppText>
          {address.alternatives.map((match) => (
            <Touchable
              key={`${match.label} ${formatCoordinates(match)}`}
              onPress={() => geo.selectAddress(match)}
              style={styles.row}
            >
              <Icon name="location-outline" size={20} />
              <AppText variant="control" color="primary" style={styles.text}>
                {match.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  container: {
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  alternatives: { borderTopWidth: 1, borderColor: colors.outline },
  alternativesTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
