import { createCompleteDraft, type AnswerOverrides } from '../../dev/samples/assessments';
import type { Scenario } from '../../dev/scenario';
import type { AssessmentSetting } from '../../src/domain/assessment';
import { pressControl, renderApp } from './renderApp';

export async function openAssessmentList(scenario: Scenario = {}) {
  const app = await renderApp({ settings: { pinOfferShown: true }, ...scenario });
  await pressControl('Check', 'tab');
  return app;
}

/** Reaches an unsaved result by finishing a fully answered draft. */
export async function openResult(
  setting: AssessmentSetting,
  overrides: AnswerOverrides = {},
  scenario: Scenario = {},
) {
  const assessmentDraft = createCompleteDraft(setting, overrides);
  const app = await openAssessmentList({ ...scenario, assessmentDraft });
  await pressControl('Resume check');
  await pressControl('See result');
  return app;
}
