import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssessmentSetting } from '../../domain/assessment';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { SettingArtwork } from './SettingArtwork';

type Props = { setting: AssessmentSetting; onPress(): void };

const SETTING_ICONS: Record<AssessmentSetting, IconName> = {
  private: 'home-outline',
  public: 'bus-outline',
};

export function SettingCard({ setting, onPress }: Props): ReactNode {
  const { t } = useTranslation('assessment');
  const { isShort, hasLargeText } = useSizeClasses();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!isShort && <SettingArtwork setting={setting} />}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {isShort && <IconBadge icon={SETTING_ICONS[setting]} tone="gradient" />}
          <AppText variant={isShort ? 'subheading' : 'heading'} style={styles.title}>
            {t(`settings.${setting}.title`)}
          </AppText>
          <Icon name="chevron-forward" />
        </View>
        <AppText variant={hasLargeText ? 'caption' : 'body'} color="textBody">
          {t(`settings.${setting}.description`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.sm, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
