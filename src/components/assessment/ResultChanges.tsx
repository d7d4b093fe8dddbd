import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Assessment } from '../../domain/assessment';
import { getNewSigns } from '../../domain/assessmentHistory';
import { formatDate } from '../../domain/bogotaTime';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { LevelTag } from './LevelTag';
import { NewSignsText } from './NewSignsText';

type Props = { assessment: Assessment; previous: Assessment };

function DatedLevel({ assessment }: { assessment: Assessment }): ReactNode {
  return (
    <View style={styles.datedLevel}>
      <AppText variant="control">{formatDate(assessment.createdAt, useLanguage())}</AppText>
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
        <DatedLevel assessment={previous} />
        <DatedLevel assessment={assessment} />
        <Divider bold />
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
  datedLevel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
