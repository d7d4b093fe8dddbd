import { screen } from '@testing-library/react-native';

import { createSampleAssessment, SAMPLE_ASSESSMENTS } from '../../dev/samples/assessments';
import { openAssessmentList } from '../support/assessmentSteps';
import { pressControl } from '../support/renderApp';

test('names the signs that are new since the previous check of that setting', async () => {
  await openAssessmentList({ assessments: SAMPLE_ASSESSMENTS });

  expect(
    screen.getByText('New signs: threats or attacks with weapons; being hit or locked in.'),
  ).toBeOnTheScreen();
});

test('deletes only the chosen check', async () => {
  await openAssessmentList({ assessments: SAMPLE_ASSESSMENTS });

  await pressControl(/^Delete the check of 8 Jan 2027/);
  await pressControl('Delete');

  expect(screen.queryByText('High risk')).toBeNull();
  expect(screen.getAllByRole('button', { name: /^Delete the check/ })).toHaveLength(2);
});

test('a saved result keeps its level, urgency and signs after its questions are removed', async () => {
  const assessment = createSampleAssessment('private', { private_strangulation: 'sometimes' });
  const answers = [{ questionId: 'removed_question', value: 'sometimes' as const }];
  await openAssessmentList({ assessments: [{ ...assessment, answers, level: 'medium' }] });

  await pressControl('Home or partner');

  expect(screen.getByText('Serious signs · medium level')).toBeOnTheScreen();
  expect(screen.getByText('Strangulation or suffocation')).toBeOnTheScreen();
});

test('a failed retry of an unreadable draft is shown', async () => {
  await openAssessmentList({ corruptRecordNames: ['assessmentDraft'] });

  await pressControl('Try again');

  expect(screen.getByText(/still does not open/)).toBeOnTheScreen();
});
