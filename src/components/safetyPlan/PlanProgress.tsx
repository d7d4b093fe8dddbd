import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCheckedSteps, PLAN_STEP_IDS } from '../../domain/safetyPlan';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../assessment/ProgressBar';

export function PlanProgress({ checkedStepIds }: { checkedStepIds: readonly string[] }): ReactNode {
  const { t } = useTranslation('safetyPlan');
  const checkedCount = countCheckedSteps(PLAN_STEP_IDS, checkedStepIds);
  const stepCount = PLAN_STEP_IDS.length;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="captionStrong">{t('progressTitle')}</AppText>
        <AppText variant="caption">{t('progress', { checkedCount, stepCount })}</AppText>
      </View>
      <ProgressBar value={checkedCount} maxValue={stepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
