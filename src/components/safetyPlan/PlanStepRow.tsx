import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanStepId } from '../../domain/safetyPlan';
import { useStores } from '../../hooks/useAppContext';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { stepId: PlanStepId; isChecked: boolean };

export const PlanStepRow = memo(function PlanStepRow({ stepId, isChecked }: Props): ReactNode {
  const { t } = useTranslation(['safetyPlan', 'common']);
  const { safetyPlan, toast } = useStores();
  const label = t(`steps.${stepId}`);

  async function toggleStep(): Promise<void> {
    if (await safetyPlan.toggleStep(stepId)) return;
    const isUnreadable = safetyPlan.getState().status === 'unreadable';
    toast.showToast(t(isUnreadable ? 'unreadable' : 'common:storage.saveFailed'));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleStep}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'primary' : 'outlineStrong'}
      />
      <AppText color="text" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
