import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCheckedSteps, type PlanSection, type PlanSectionId } from '../../domain/safetyPlan';
import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { HelplineText } from '../assessment/HelplineText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { PlanStepRow } from './PlanStepRow';

type Props = {
  section: PlanSection;
  checkedStepIds: readonly string[];
  isInitiallyExpanded: boolean;
};

/** A section without a `topicId` links to the support network. */
const SECTION_VIEWS: Record<PlanSectionId, { icon: IconName; topicId: string | null }> = {
  attack: { icon: 'shield-outline', topicId: 'health-care' },
  codeWord: { icon: 'key-outline', topicId: null },
  leaving: { icon: 'footsteps-outline', topicId: 'shelter-and-support' },
  phone: { icon: 'phone-portrait-outline', topicId: 'phone-traces' },
  children: { icon: 'people-outline', topicId: 'children-home-money' },
  bag: { icon: 'bag-handle-outline', topicId: 'protection-measures' },
  street: { icon: 'bus-outline', topicId: 'street-harassment' },
  evidence: { icon: 'camera-outline', topicId: 'keeping-evidence' },
};

export function PlanSectionCard({
  section,
  checkedStepIds,
  isInitiallyExpanded,
}: Props): ReactNode {
  const { t } = useTranslation('safetyPlan');
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { id, stepIds } = section;
  const { icon, topicId } = SECTION_VIEWS[id];
  const checkedCount = countCheckedSteps(stepIds, checkedStepIds);
  const isComplete = checkedCount === stepIds.length;

  function openLink(): void {
    if (topicId === null) navigation.navigate('SupportNetwork');
    else navigation.navigate('RightsTopic', { topicId });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isComplete ? 'checkmark' : icon}
        tone={isComplete ? 'success' : 'primary'}
        title={t(`sections.${id}.title`)}
        description={t('progress', { checkedCount, stepCount: stepIds.length })}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textMuted" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <View style={styles.note}>
            <AppText variant="caption" color="text">
              <HelplineText text={t(`sections.${id}.note`)} />
            </AppText>
          </View>
          {stepIds.map((stepId) => (
            <PlanStepRow key={stepId} stepId={stepId} isChecked={checkedStepIds.includes(stepId)} />
          ))}
          <Button
            variant="text"
            label={t(`sections.${id}.link`)}
            onPress={openLink}
            style={styles.link}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  note: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  link: { marginTop: spacing.sm, borderRadius: 0, borderTopWidth: 1, borderColor: colors.outline },
}));
