import { createSampleAssessment } from '../../dev/samples/assessments';
import type { Scenario } from '../../dev/scenario';
import { PLAN_STEP_IDS } from '../../src/domain/safetyPlan';
import { defineState } from '../support/defineState';
import type { PreviewApp } from '../support/PreviewApp';

const MONITORING_RESULT = createSampleAssessment('private', { private_monitoring: 'yes' });

async function openPlan(app: PreviewApp, scenario: Scenario = {}) {
  await app.launchApp(scenario);
  await app.pressControl(app.t('home:standard.tabs.AssessmentList'), 'tab');
  await app.pressControl(app.t('features.safetyPlan'));
}

defineState('plan-untouched', (app) => openPlan(app));

defineState('plan-in-progress', (app) => openPlan(app, { safetyPlan: PLAN_STEP_IDS.slice(2, 11) }));

defineState('plan-ordered-by-result', (app) => openPlan(app, { assessments: [MONITORING_RESULT] }));

defineState('plan-end', async (app) => {
  await openPlan(app, { safetyPlan: ['bag_documents'] });
  await app.pressControl(app.t('safetyPlan:sections.bag.title'));
  await app.scrollToText(app.t('safetyPlan:steps.bag_orders'));
});

defineState('plan-unreadable', (app) => openPlan(app, { corruptRecordNames: ['safetyPlan'] }));
