import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SituationId } from '../../domain/situation';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { SITUATION_ICONS } from './rightsIcons';

export function SituationGrid({ situationIds }: { situationIds: SituationId[] }): ReactNode {
  const { t } = useTranslation('rights');
  const navigation = useNavigation();
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useSizeClasses();
  // Two narrow tiles fit side by side only with each icon above its label.
  const isStacked = isNarrow && !hasLargeText;
  return (
    <View style={styles.grid}>
      {situationIds.map((situationId) => {
        const label = t(`situations.${situationId}.label`);
        const icon = SITUATION_ICONS[situationId];
        return (
          <View key={situationId} style={[styles.cell, hasLargeText && styles.fullRowCell]}>
            <Card
              onPress={() => navigation.navigate('RightsSituation', { situationId })}
              accessibilityLabel={label.replace('\n', ' ')}
              style={[
                styles.tile,
                isStacked && styles.stackedTile,
                hasLargeText && styles.fullRowTile,
              ]}
            >
              {hasLargeText ? (
                <IconBadge icon={icon} />
              ) : (
                <View style={styles.badge}>
                  <Icon name={icon} size={18} />
                </View>
              )}
              <AppText variant="control" style={styles.label}>
                {label}
              </AppText>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const GUTTER = spacing.sm / 2;
const BADGE_SIZE = 32;

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { width: '50%', padding: GUTTER },
  fullRowCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  stackedTile: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingTop: spacing.md,
  },
  fullRowTile: { gap: spacing.md, paddingLeft: spacing.lg },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
