import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Footnote } from '../components/Footnote';
import { HeroCard } from '../components/HeroCard';
import { RecordGuard } from '../components/RecordGuard';
import { PlanProgress } from '../components/safetyPlan/PlanProgress';
import { PlanSectionCard } from '../components/safetyPlan/PlanSectionCard';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { orderPlanSections, type PlanSection } from '../domain/safetyPlan';
import { useStores } from '../hooks/useAppContext';
import type { ScreenProps } from '../navigation/routes';

export function SafetyPlanScreen({ navigation, route }: ScreenProps<'SafetyPlan'>): ReactNode {
  const { t } = useTranslation(['safetyPlan', 'common']);
  const { assessments, safetyPlan } = useStores();
  const { status, data: checkedStepIds } = useStore(safetyPlan);
  const latestAssessment = useStore(assessments, (state) => state.data[0] ?? null);
  const sections = orderPlanSections(route.params?.assessment ?? latestAssessment);
  const prioritySections = sections.filter(({ isPriority }) => isPriority);
  const otherSections = sections.filter(({ isPriority }) => !isPriority);

  function renderSection(section: PlanSection): ReactNode {
    return (
      <PlanSectionCard
        key={section.id}
        section={section}
        checkedStepIds={checkedStepIds}
        isInitiallyExpanded={section === sections[0]}
      />
    );
  }

  return (
    <Screen title={t('common:features.safetyPlan')} onBack={navigation.goBack}>
      {status === 'ready' && <HeroCard title={t('heroTitle')} message={t('heroMessage')} />}
      {/* Only the progress is guarded: the advice stays readable without the stored ticks. */}
      <RecordGuard store={safetyPlan}>
        <PlanProgress checkedStepIds={checkedStepIds} />
      </RecordGuard>
      {prioritySections.length === 0 ? (
        sections.map(renderSection)
      ) : (
        <>
          <Section title={t('priorityTitle')}>{prioritySections.map(renderSection)}</Section>
          <Section title={t('otherTitle')}>{otherSections.map(renderSection)}</Section>
        </>
      )}
      <Footnote icon="lock-closed-outline">{t('privacy')}</Footnote>
    </Screen>
  );
}
