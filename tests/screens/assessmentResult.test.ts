import { screen } from '@testing-library/react-native';

import {
  createSampleAssessment,
  createSampleAssessments,
  SAMPLE_ASSESSMENTS,
} from '../../dev/samples/assessments';
import { MAX_SAVED_ASSESSMENTS } from '../../src/domain/assessment';
import { getQuestions } from '../../src/domain/questions';
import { openAssessmentList, openResult } from '../support/assessmentSteps';
import { pressControl } from '../support/renderApp';

describe('result', () => {
  test('an urgent sign on a low level shows the emergency buttons', async () => {
    await openResult('private', { private_strangulation: 'sometimes' });

    expect(screen.getByText('Serious signs · low level')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Emergency Call' })).toBeOnTheScreen();
  });

  test('a result without signs dials Línea Púrpura from its number', async () => {
    const { device } = await openResult('private');

    await pressControl('01 8000 112 137', 'link');

    expect(device.getState().openedUrls).toEqual(['tel:018000112137']);
  });

  test('a sign opens its rights topic', async () => {
    await openResult('private', { private_intimidation: 'yes' });

    await pressControl('Humiliation or intimidation');

    expect(screen.getByRole('heading', { name: 'Types of violence' })).toBeOnTheScreen();
  });

  test('a long list of signs expands to the least serious', async () => {
    await openAssessmentList({ assessments: SAMPLE_ASSESSMENTS });
    await pressControl('High risk');

    await pressControl('Show all 7 signs');

    expect(screen.getByText('Economic control')).toBeOnTheScreen();
  });

  test('a collapsed list hides no urgent sign', async () => {
    const overrides = Object.fromEntries(getQuestions('private').map(({ id }) => [id, 'yes']));

    await openResult('private', overrides);

    expect(screen.getAllByText('Serious')).toHaveLength(8);
  });
});

describe('saving', () => {
  test('discarding on Android Back leaves neither the result nor its draft', async () => {
    const { pressBack } = await openResult('private', { private_weapon: 'yes' });

    await pressBack();
    await pressControl('Yes, discard');

    expect(screen.getByText('No checks yet')).toBeOnTheScreen();
  });

  test('an unsaved result is gone after a restart', async () => {
    const { restartApp } = await openResult('private', { private_weapon: 'yes' });

    await restartApp();
    await pressControl('Check', 'tab');

    expect(screen.getByText('No checks yet')).toBeOnTheScreen();
  });

  test('a failed save is shown and can be retried', async () => {
    const { setDeviceState } = await openResult('private');
    await setDeviceState({ storageFault: 'writeFails' });
    await pressControl('Save');
    expect(screen.getByText('The result was not saved')).toBeOnTheScreen();

    await setDeviceState({ storageFault: null });
    await pressControl('Try again');

    expect(screen.getByText('Result saved')).toBeOnTheScreen();
  });

  test('Save does not overwrite an unreadable history', async () => {
    const { device } = await openResult('private', {}, { corruptRecordNames: ['assessments'] });
    const storedValue = device.getState().storedValues['record.assessments'];

    await pressControl('Save');

    expect(screen.getByText(/Your earlier checks do not open/)).toBeOnTheScreen();
    expect(device.getState().storedValues['record.assessments']).toBe(storedValue);
  });

  test('a full history states its limit', async () => {
    const assessments = createSampleAssessments(MAX_SAVED_ASSESSMENTS);
    await openResult('private', {}, { assessments });

    await pressControl('Save');

    expect(screen.getByText(/You already have 600 checks/)).toBeOnTheScreen();
  });
});

describe('list', () => {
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
});

describe('safety plan', () => {
  const FIRST_STEP = 'I know the quickest way out of my home';

  test('opens on the section that an unsaved result points to', async () => {
    await openResult('private', { private_monitoring: 'yes' });

    await pressControl('My safety plan');

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Your phone/);
  });

  test('a checked step survives a restart', async () => {
    const { restartApp } = await openAssessmentList();
    await pressControl('My safety plan');
    await pressControl(FIRST_STEP, 'checkbox');

    await restartApp();
    await pressControl('Check', 'tab');
    await pressControl('My safety plan');

    expect(screen.getByRole('checkbox', { name: FIRST_STEP })).toBeChecked();
  });

  test('pressing a checked step unchecks it', async () => {
    await openAssessmentList({ safetyPlan: ['attack_exit'] });
    await pressControl('My safety plan');

    await pressControl(FIRST_STEP, 'checkbox');

    expect(screen.getByRole('checkbox', { name: FIRST_STEP })).not.toBeChecked();
  });

  test('a failed save is shown and leaves the step unchecked', async () => {
    await openAssessmentList({ device: { storageFault: 'writeFails' } });
    await pressControl('My safety plan');

    await pressControl(FIRST_STEP, 'checkbox');

    expect(screen.getByText(/It could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: FIRST_STEP })).not.toBeChecked();
  });
});
