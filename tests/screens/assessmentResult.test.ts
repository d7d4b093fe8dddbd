import { screen } from '@testing-library/react-native';

import { createSampleAssessments, SAMPLE_ASSESSMENTS } from '../../dev/samples/assessments';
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

  test('a failed save is shown', async () => {
    await openResult('private', {}, { device: { storageFault: 'writeFails' } });

    await pressControl('Save');

    expect(screen.getByText('The result was not saved')).toBeOnTheScreen();
  });

  test('a failed save can be retried', async () => {
    const { setDeviceState } = await openResult('private');
    await setDeviceState({ storageFault: 'writeFails' });
    await pressControl('Save');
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
