import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '../../domain/assessment';
import { getNewSigns } from '../../domain/assessmentHistory';
import { formatDate } from '../../domain/bogotaTime';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { LevelTag } from './LevelTag';
import { NewSignsText } from './NewSignsText';

type Props = { assessment: Assessment; previous: Assessment };

function DatedLevel({ assessment }: { assessment: Assessment }): ReactNode {
  return (
    <View style={styles.datedLevel}>
      <AppText variant="caption">{formatDate(assessment.createdAt, useLanguage())}</AppText>
      <LevelTag assessment={assessment} />
    </View>
  );
}

export function ResultChanges({ assessment, previous }: Props): ReactNode {
  const { t } = useTranslation('result');
  const newSigns = getNewSigns(assessment, previous);
  return (
    <Section title={t('changes.title')}>
      <Card>
        <View style={styles.levels}>
          <DatedLevel assessment={previous} />
          <Icon name="arrow-forward" color="textMuted" />
          <DatedLevel assessment={assessment} />
        </View>
        {newSigns.length > 0 ? (
          <NewSignsText signs={newSigns} />
        ) : (
          <AppText variant="caption" color="textBody">
            {t('changes.noNewSigns')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  datedLevel: { flexShrink: 1, gap: spacing.xs },
});
