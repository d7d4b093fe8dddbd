import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHomeText } from '../../hooks/useHomeText';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

type TileProps = { icon: IconName; title: string; description: string; onPress(): void };

function FeatureTile({ icon, title, description, onPress }: TileProps): ReactNode {
  return (
    <View style={styles.cell}>
      <Card onPress={onPress} style={styles.tile}>
        <IconBadge icon={icon} tone="gradient" />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.descriptionRow}>
          <AppText variant="caption" style={styles.description}>
            {description}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

export function FeatureTiles({ contactCount }: { contactCount: number }): ReactNode {
  const t = useHomeText();
  const { t: translateHome } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      <FeatureTile
        icon="clipboard-outline"
        title={t('assessment.title')}
        description={t('assessment.description')}
        onPress={() => navigation.navigate('Tabs', { screen: 'AssessmentList' })}
      />
      <FeatureTile
        icon="book-outline"
        title={t('rights.title')}
        description={t('rights.description')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Rights' })}
      />
      <FeatureTile
        icon="location-outline"
        title={t('findHelp.title')}
        description={t('findHelp.description')}
        onPress={() => navigation.navigate('Tabs', { screen: 'FindHelp' })}
      />
      <FeatureTile
        icon="people-outline"
        title={t('contacts.title')}
        description={
          contactCount > 0
            ? translateHome('contactCount', { count: contactCount })
            : t('contacts.description')
        }
        onPress={() => navigation.navigate('SupportNetwork')}
      />
    </View>
  );
}

const GUTTER = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  // A tile takes the whole row when its title needs more than half of it.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: GUTTER },
  tile: { flexGrow: 1, gap: spacing.xxs, padding: 14 },
  title: { marginTop: spacing.sm },
  descriptionRow: { flexDirection: 'row' },
  description: { flexGrow: 1, width: 0 },
});
