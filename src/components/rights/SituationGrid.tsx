import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SituationId } from '../../domain/situation';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SITUATION_ICONS } from './rightsIcons';

export function SituationGrid({ situationIds }: { situationIds: SituationId[] }): ReactNode {
  const { t } = useTranslation('rights');
  const navigation = useNavigation();
  const { isNarrow } = useSizeClasses();
  return (
    <View style={styles.grid}>
      {situationIds.map((situationId) => {
        const label = t(`situations.${situationId}.label`);
        return (
          <View key={situationId} style={styles.cell}>
            <Card
              onPress={() => navigation.navigate('RightsSituation', { situationId })}
              accessibilityLabel={label.replace('\n', ' ')}
              style={styles.tile}
            >
              {!isNarrow && <Icon name={SITUATION_ICONS[situationId]} />}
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  // A tile takes the whole row when large text makes its label wider than half of it.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: GUTTER },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
