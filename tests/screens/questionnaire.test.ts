import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createCompleteDraft, SAMPLE_DRAFT } from '../../dev/samples/assessments';
import type { Scenario } from '../../dev/scenario';
import { getQuestions, type QuestionId } from '../../src/domain/questions';
import { openAssessmentList, openResult } from '../support/assessmentSteps';
import { pressControl } from '../support/renderApp';

async function startQuestionnaire(scenario: Scenario = {}) {
  const app = await openAssessmentList(scenario);
  await pressControl('New check');
  await pressControl('Home or partner');
  await pressControl('Start');
  return app;
}

async function answerQuestion(label: string) {
  await pressControl(label, 'radio');
  await pressControl(/^(Next|See result)$/);
}

async function answerAllQuestions(yesQuestionId?: QuestionId) {
  for (const { id } of getQuestions('private')) {
    await answerQuestion(id === yesQuestionId ? 'Yes' : 'No');
  }
}

test('acceptance check 4: one weight-3 yes is High, with Emergency Call and Alert first', async () => {
  await startQuestionnaire();

  await answerAllQuestions('private_weapon');

  const [call, alert, level] = screen.getAllByText(/^(Emergency Call|Alert My Network|High risk)$/);
  expect(call).toHaveTextContent('Emergency Call');
  expect(alert).toHaveTextContent('Alert My Network');
  expect(level).toHaveTextContent('High risk');
});

test('acceptance check 5: all no is Low, and Save lists it with its date and level', async () => {
  await startQuestionnaire();
  await answerAllQuestions();
  expect(screen.getByText('Low risk')).toBeOnTheScreen();

  await pressControl('Save');
  await pressControl('See my checks');

  expect(screen.getByRole('button', { name: /Low risk/ })).toHaveTextContent(/13 Jan 2027/);
});

test('a question starts with nothing selected', async () => {
  await startQuestionnaire();

  await answerQuestion('Yes');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('an unanswered question cannot be skipped', async () => {
  await startQuestionnaire();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a screen reader announces the next question with its number', async () => {
  await startQuestionnaire();

  await answerQuestion('Yes');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Question 2 of 15\. Do they take your money/),
  );
});

test('Back shows the previous question with its answer', async () => {
  await startQuestionnaire();
  await answerQuestion('Sometimes');

  await pressControl('Back');

  expect(screen.getByRole('radio', { name: 'Sometimes' })).toBeChecked();
});

test('a weight-3 question offers "I am not sure" instead of "Sometimes"', async () => {
  await openAssessmentList({ assessmentDraft: createCompleteDraft('public') });

  await pressControl('Resume check');

  expect(screen.getByRole('radio', { name: 'I am not sure' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Sometimes' })).toBeNull();
});

test('Android Back without an answer leaves without asking', async () => {
  const { pressBack } = await startQuestionnaire();

  await pressBack();

  expect(screen.getByText('Which situation do you want to check?')).toBeOnTheScreen();
});

test('Android Back, then Discard, keeps nothing', async () => {
  const { pressBack } = await startQuestionnaire();
  await answerQuestion('Yes');

  await pressBack();
  await pressControl('Discard');

  expect(screen.getByText('No checks yet')).toBeOnTheScreen();
});

test('a draft saved on Android Back resumes at its question after a restart', async () => {
  const { pressBack, restartApp } = await startQuestionnaire();
  await answerQuestion('Yes');
  await pressBack();
  await pressControl('Save draft');

  await restartApp();
  await pressControl('Check', 'tab');
  await pressControl('Resume check');

  expect(screen.getByText('Question 2 of 15')).toBeOnTheScreen();
  expect(screen.getByText(/take your money/)).toBeOnTheScreen();
});

test('warns before a new draft replaces the stored one', async () => {
  const { pressBack } = await startQuestionnaire({ assessmentDraft: SAMPLE_DRAFT });
  await answerQuestion('Yes');

  await pressBack();

  expect(screen.getByText(/Saving this one replaces it/)).toBeOnTheScreen();
});

test('a failed draft save is shown', async () => {
  const { pressBack } = await startQuestionnaire({ device: { storageFault: 'writeFails' } });
  await pressControl('Yes', 'radio');
  await pressBack();

  await pressControl('Save draft');

  expect(screen.getByText('The draft was not saved')).toBeOnTheScreen();
});

test('a failed draft save keeps the answer', async () => {
  const { pressBack } = await startQuestionnaire({ device: { storageFault: 'writeFails' } });
  await pressControl('Yes', 'radio');
  await pressBack();
  await pressControl('Save draft');

  await pressControl('Stay here');

  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('reaches its result after an earlier unsaved result has blocked its exit', async () => {
  const { pressBack } = await openResult('private', { private_intimidation: 'yes' });
  await pressControl('Humiliation or intimidation');
  await pressControl('Self-check', 'link');
  await pressControl('Home or partner');
  await pressControl('Start');
  await pressControl('No', 'radio');
  await pressBack();
  await pressControl('Discard');
  await pressControl('Keep reading');

  await answerAllQuestions('private_weapon');

  expect(screen.getByText('High risk')).toBeOnTheScreen();
});

test('Quick Exit discards the answers without a confirmation', async () => {
  const { setDeviceState } = await startQuestionnaire();
  await answerQuestion('Yes');

  await pressControl('Exit');
  await setDeviceState({ lifecycleState: 'background' });
  await setDeviceState({ lifecycleState: 'active' });
  await pressControl('Check', 'tab');

  expect(screen.getByText('No checks yet')).toBeOnTheScreen();
});

test('reaches a result while every self-check record is unreadable', async () => {
  await startQuestionnaire({
    corruptRecordNames: ['assessments', 'assessmentDraft', 'safetyPlan'],
  });

  await answerAllQuestions('private_strangulation');

  expect(screen.getByText('High risk')).toBeOnTheScreen();
});
