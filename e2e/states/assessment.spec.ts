import {
  createCompleteDraft,
  createSampleAssessment,
  createSampleAssessments,
  SAMPLE_ASSESSMENTS,
  SAMPLE_DRAFT,
} from '../../dev/samples/assessments';
import type { Scenario } from '../../dev/scenario';
import { MAX_SAVED_ASSESSMENTS, type AssessmentSetting } from '../../src/domain/assessment';
import type { AssessmentDraft } from '../../src/domain/assessmentDraft';
import { defineState } from '../support/defineState';
import type { PreviewApp } from '../support/PreviewApp';

const RESULT_DRAFTS = {
  'low-without-signs': createCompleteDraft('private'),
  'low-with-signs': createCompleteDraft('public', {
    public_verbal_harassment: 'yes',
    public_unwanted_touching: 'sometimes',
  }),
  medium: createCompleteDraft('private', {
    private_coercive_control: 'yes',
    private_monitoring: 'yes',
    private_blackmail: 'yes',
    private_escalation: 'yes',
  }),
  urgent: createCompleteDraft('private', {
    private_strangulation: 'sometimes',
    private_self_harm: 'sometimes',
  }),
  high: createCompleteDraft('private', {
    private_coercive_control: 'yes',
    private_weapon: 'yes',
    private_dependants: 'yes',
  }),
};

async function openList(app: PreviewApp, scenario: Scenario = {}) {
  await app.launchApp(scenario);
  await app.pressControl(app.t('home:standard.tabs.AssessmentList'), 'tab');
}

async function openIntroduction(app: PreviewApp, setting: AssessmentSetting) {
  await openList(app);
  await app.pressControl(app.t('assessment:list.newCheck'));
  await app.pressControl(app.t(`assessment:settings.${setting}.title`));
}

async function resumeDraft(app: PreviewApp, draft: AssessmentDraft, scenario: Scenario = {}) {
  await openList(app, { ...scenario, assessmentDraft: draft });
  await app.pressControl(app.t('assessment:draft.resume'));
}

async function openLeaveDialog(app: PreviewApp, scenario: Scenario = {}) {
  await resumeDraft(app, SAMPLE_DRAFT, scenario);
  await app.pressControl(app.t('assessment:answers.yes'), 'radio');
  await app.pressControl(app.t('actions.goBack'));
}

async function openResult(app: PreviewApp, draft: AssessmentDraft, scenario: Scenario = {}) {
  await resumeDraft(app, draft, scenario);
  await app.pressControl(app.t('assessment:question.finish'));
  await app.getText(app.t('result:title')).waitFor();
}

async function saveResult(app: PreviewApp, scenario: Scenario) {
  await openResult(app, RESULT_DRAFTS.high, scenario);
  await app.pressControl(app.t('actions.save'));
}

defineState('assessment-list-empty', (app) => openList(app));

defineState('assessment-list-draft', (app) =>
  openList(app, {
    assessmentDraft: SAMPLE_DRAFT,
    assessments: [createSampleAssessment('private', { private_strangulation: 'sometimes' })],
  }),
);

defineState('assessment-list-history', (app) => openList(app, { assessments: SAMPLE_ASSESSMENTS }));

defineState('assessment-list-delete-confirmation', async (app) => {
  await openList(app, { assessments: SAMPLE_ASSESSMENTS });
  await app.pressControl(new RegExp(app.t('assessment:list.deleteLabel', { date: '' })));
});

defineState('assessment-list-unreadable', (app) =>
  openList(app, { corruptRecordNames: ['assessments', 'assessmentDraft'] }),
);

defineState('assessment-setting', async (app) => {
  await openList(app);
  await app.pressControl(app.t('assessment:list.newCheck'));
});

defineState('assessment-introduction-private', (app) => openIntroduction(app, 'private'));

defineState('assessment-introduction-public', (app) => openIntroduction(app, 'public'));

defineState('assessment-question-unanswered', async (app) => {
  await openIntroduction(app, 'public');
  await app.pressControl(app.t('assessment:introduction.start'));
});

defineState('assessment-question-answered', async (app) => {
  await resumeDraft(app, SAMPLE_DRAFT);
  await app.pressControl(app.t('assessment:answers.sometimes'), 'radio');
});

defineState('assessment-question-longest', async (app) => {
  await resumeDraft(app, { ...RESULT_DRAFTS.high, currentQuestionId: 'private_weapon' });
  await app.pressControl(app.t('assessment:answers.unsure'), 'radio');
});

defineState('assessment-question-explanation', async (app) => {
  await resumeDraft(app, SAMPLE_DRAFT);
  await app.pressControl(app.t('assessment:question.why'));
});

defineState('assessment-question-leave', (app) => openLeaveDialog(app));

defineState('assessment-question-draft-failed', async (app) => {
  await openLeaveDialog(app, { device: { storageFault: 'writeFails' } });
  await app.pressControl(app.t('assessment:draft.save'));
  await app.getText(app.t('assessment:writeFailed')).waitFor();
});

for (const [name, draft] of Object.entries(RESULT_DRAFTS)) {
  defineState(`assessment-result-${name}`, (app) => openResult(app, draft));
}

for (const [name, draft, textKey] of [
  ['urgent-advice', RESULT_DRAFTS.urgent, 'result:advice.strangulation.title'],
  ['urgent-signs', RESULT_DRAFTS.urgent, 'result:signs.self_harm.label'],
  ['high-actions', RESULT_DRAFTS.high, 'helpLinks.information.title'],
  ['high-end', RESULT_DRAFTS.high, 'assessment:disclaimer'],
] as const) {
  defineState(`assessment-result-${name}`, async (app) => {
    await openResult(app, draft);
    await app.scrollToText(app.t(textKey));
  });
}

defineState('assessment-result-changes', async (app) => {
  await openList(app, { assessments: SAMPLE_ASSESSMENTS });
  await app.pressControl(app.t('result:levelLabels.high'));
  await app.scrollToText(app.t('result:changes.title'));
});

defineState('assessment-result-collapsed-signs', async (app) => {
  await openList(app, { assessments: SAMPLE_ASSESSMENTS });
  await app.pressControl(app.t('result:levelLabels.high'));
  await app.scrollToText(app.t('result:signList.showAll', { signCount: 7 }));
});

defineState('assessment-result-discard-confirmation', async (app) => {
  await openResult(app, RESULT_DRAFTS.medium);
  await app.pressControl(app.t('actions.discard'));
});

defineState('assessment-result-saved', (app) =>
  saveResult(app, { assessments: SAMPLE_ASSESSMENTS, settings: { pinOfferShown: true } }),
);

defineState('assessment-result-save-failed', (app) =>
  saveResult(app, { device: { storageFault: 'writeFails' } }),
);

defineState('assessment-result-save-limit', async (app) => {
  await saveResult(app, { assessments: createSampleAssessments(MAX_SAVED_ASSESSMENTS) });
  await app.getText(app.t('result:saving.failedTitle')).waitFor();
});

defineState('assessment-result-save-unreadable', (app) =>
  saveResult(app, { corruptRecordNames: ['assessments'] }),
);
