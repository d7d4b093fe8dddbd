import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getResultKind,
  RISK_LEVELS,
  type Assessment,
  type RiskLevel,
} from '../../domain/assessment';
import { formatDate } from '../../domain/bogotaTime';
import { useLanguage } from '../../hooks/useLanguage';
import { radii, spacing, toneColors, useColors } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HelplineText } from './HelplineText';
import { LEVEL_STYLES, LevelTag } from './LevelTag';

function LevelScale({ activeLevel }: { activeLevel: RiskLevel }): ReactNode {
  const { t } = useTranslation('result');
  const colors = useColors();
  const activeColor = toneColors[LEVEL_STYLES[activeLevel].tone].foreground;
  return (
    <View aria-hidden style={styles.scale}>
      {RISK_LEVELS.map((level) => {
        const isActive = level === activeLevel;
        const backgroundColor = colors[isActive ? activeColor : 'outline'];
        return (
          <View key={level} style={styles.segment}>
            <View style={[styles.bar, { backgroundColor }]} />
            <AppText variant="tag" color={isActive ? activeColor : 'textMuted'} isCentered>
              {t(`levels.${level}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function ResultSummary({ assessment }: { assessment: Assessment }): ReactNode {
  const { t } = useTranslation('result');
  const language = useLanguage();
  const kind = getResultKind(assessment);
  return (
    <Card>
      <View style={styles.header}>
        <LevelTag assessment={assessment} />
        {assessment.saved && (
          <AppText variant="caption">{formatDate(assessment.createdAt, language)}</AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {t(`summaries.${kind}.title`)}
        </AppText>
        <AppText>
          <HelplineText text={t(`summaries.${kind}.message`)} />
        </AppText>
      </View>
      {/* A scale that points at Low would contradict an urgent sign. */}
      {kind !== 'urgent' && <LevelScale activeLevel={assessment.level} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { gap: spacing.sm },
  scale: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xxs },
  segment: { flex: 1, gap: spacing.xs },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
