import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAdvice, selectHelpLinks } from '../../domain/advice';
import { needsEmergencyActions, type Assessment } from '../../domain/assessment';
import { getNewSigns } from '../../domain/assessmentHistory';
import { useHelpLinkProps } from '../../hooks/useHelpLinkProps';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmergencyCallButton } from '../call/EmergencyCallButton';
import { Footnote } from '../Footnote';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SafetyPlanRow } from '../safetyPlan/SafetyPlanRow';
import { Section } from '../Section';
import { AdviceList } from './AdviceList';
import { HelplineText } from './HelplineText';
import { PurpleLineCard } from './PurpleLineCard';
import { ResultChanges } from './ResultChanges';
import { ResultSummary } from './ResultSummary';
import { SignList } from './SignList';

type Props = { assessment: Assessment; previous: Assessment | null };

export const ResultContent = memo(function ResultContent({
  assessment,
  previous,
}: Props): ReactNode {
  const { t } = useTranslation(['result', 'assessment', 'common']);
  const navigation = useNavigation();
  const getHelpLinkProps = useHelpLinkProps();
  const isEmergency = needsEmergencyActions(assessment);
  const advice = selectAdvice(assessment);
  const immediateAdvice = advice.filter(({ isImmediate }) => isImmediate);
  const otherAdvice = advice.filter(({ isImmediate }) => !isImmediate);
  const openAlert = (): void => navigation.navigate('Alert');

  return (
    <>
      {isEmergency && (
        <ButtonRow>
          <EmergencyCallButton />
          <Button icon="paper-plane" label={t('common:features.alert')} onPress={openAlert} />
        </ButtonRow>
      )}
      <ResultSummary assessment={assessment} />
      {immediateAdvice.length > 0 && (
        <Section title={t('sections.immediate')}>
          <AdviceList advice={immediateAdvice} />
        </Section>
      )}
      {previous && <ResultChanges assessment={assessment} previous={previous} />}
      {assessment.signs.length > 0 && (
        <Section title={t('sections.signs')}>
          <SignList signs={assessment.signs} newSigns={getNewSigns(assessment, previous)} />
        </Section>
      )}
      <Section title={t('sections.actions')}>
        <ListGroup>
          {selectHelpLinks(assessment).map((link) => (
            <ListRow key={link} {...getHelpLinkProps(link)} />
          ))}
          <SafetyPlanRow onPress={() => navigation.navigate('SafetyPlan', { assessment })} />
          {!isEmergency && (
            <ListRow
              icon="paper-plane-outline"
              title={t('common:features.alert')}
              description={t('alertDescription')}
              onPress={openAlert}
            />
          )}
        </ListGroup>
        <PurpleLineCard />
      </Section>
      {otherAdvice.length > 0 && (
        <Section title={t('sections.advice')}>
          <AdviceList advice={otherAdvice} />
        </Section>
      )}
      {assessment.setting === 'public' && (
        <Footnote icon="home-outline">{t('notes.otherSetting')}</Footnote>
      )}
      <Footnote icon="call-outline">
        <HelplineText text={t('notes.emergency')} />
      </Footnote>
      <Footnote icon="information-circle-outline">{t('assessment:disclaimer')}</Footnote>
    </>
  );
});
