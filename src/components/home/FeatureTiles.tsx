import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHomeText } from '../../hooks/useHomeText';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

type TileProps = { icon: IconName; title: string; description: string; onPress(): void };

function FeatureTile({ icon, title, description, onPress }: TileProps): ReactNode {
  const { hasLargeText } = useSizeClasses();
  return (
    <Card onPress={onPress} style={hasLargeText ? styles.fullWidthTile : styles.halfWidthTile}>
      <IconBadge icon={icon} tone="gradient" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
    </Card>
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  halfWidthTile: { flexGrow: 1, flexBasis: '40%', gap: 10, padding: 14 },
  fullWidthTile: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: spacing.xxs },
});
