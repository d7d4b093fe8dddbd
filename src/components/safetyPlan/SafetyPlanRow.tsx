import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { countCheckedSteps, PLAN_STEP_IDS } from '../../domain/safetyPlan';
import { useStores } from '../../hooks/useAppContext';
import { ListRow } from '../ListRow';

export function SafetyPlanRow({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation(['safetyPlan', 'common']);
  const checkedCount = useStore(useStores().safetyPlan, (state) =>
    countCheckedSteps(PLAN_STEP_IDS, state.data),
  );
  const stepCount = PLAN_STEP_IDS.length;
  return (
    <ListRow
      icon="list-outline"
      title={t('common:features.safetyPlan')}
      description={checkedCount > 0 ? t('progress', { checkedCount, stepCount }) : t('invitation')}
      onPress={onPress}
    />
  );
}
