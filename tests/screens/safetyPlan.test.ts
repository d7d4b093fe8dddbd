import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../dev/scenario';
import { openAssessmentList, openResult } from '../support/assessmentSteps';
import { pressControl } from '../support/renderApp';

const FIRST_STEP = 'I know the quickest way out of my home';

async function openSafetyPlan(scenario?: Scenario) {
  const app = await openAssessmentList(scenario);
  await pressControl('My safety plan');
  return app;
}

test('opens on the section that an unsaved result points to', async () => {
  await openResult('private', { private_monitoring: 'yes' });

  await pressControl('My safety plan');

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Your phone/);
});

test('a checked step survives a restart', async () => {
  const { restartApp } = await openSafetyPlan();
  await pressControl(FIRST_STEP, 'checkbox');

  await restartApp();
  await pressControl('Check', 'tab');
  await pressControl('My safety plan');

  expect(screen.getByRole('checkbox', { name: FIRST_STEP })).toBeChecked();
});

test('pressing a checked step unchecks it', async () => {
  await openSafetyPlan({ safetyPlan: ['attack_exit'] });

  await pressControl(FIRST_STEP, 'checkbox');

  expect(screen.getByRole('checkbox', { name: FIRST_STEP })).not.toBeChecked();
});

test('a failed save is shown', async () => {
  await openSafetyPlan({ device: { storageFault: 'writeFails' } });

  await pressControl(FIRST_STEP, 'checkbox');

  expect(screen.getByText(/It could not be saved/)).toBeOnTheScreen();
});

test('a failed save leaves the step unchecked', async () => {
  await openSafetyPlan({ device: { storageFault: 'writeFails' } });

  await pressControl(FIRST_STEP, 'checkbox');

  expect(screen.getByRole('checkbox', { name: FIRST_STEP })).not.toBeChecked();
});
