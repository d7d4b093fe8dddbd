import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeStorageServices } from '../../dev/fakes/fakeStorageServices';
import {
  createSampleAssessment,
  createSampleAssessments,
  SAMPLE_ASSESSMENTS,
  SAMPLE_DRAFT,
} from '../../dev/samples/assessments';
import {
  ASSESSMENT_SETTINGS,
  MAX_SAVED_ASSESSMENTS,
  type Assessment,
} from '../../src/domain/assessment';
import { restoreProgress } from '../../src/domain/assessmentDraft';
import { findPreviousAssessment, getNewSigns } from '../../src/domain/assessmentHistory';
import { getQuestions } from '../../src/domain/questions';
import { SIGNS } from '../../src/domain/signs';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { createAssessmentsStore } from '../../src/store/assessmentsStore';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const NEW_ASSESSMENT = createSampleAssessment('private', {}, '2027-01-13T14:41:00.000Z');
// Append only: saved assessments refer to these ids.
const PUBLISHED_SIGN_IDS = `
  strangulation weapon weapon_or_chemical death_threat serious_threat self_harm sexual_violence
  sexual_assault fear_for_life physical_violence physical_attack separation partner_pursuit stalking
  escalation blackmail coercive_control monitoring intimidation unwanted_touching followed avoidance
  third_party_harassment work_harassment exposure_or_recording unwanted_contact economic_control
  verbal_harassment`
  .trim()
  .split(/\s+/);

async function createLoadedStore(history: Assessment[]) {
  const device = createFakeDevice();
  const storage = createEncryptedStorage(createFakeStorageServices(device));
  await storage.open();
  const store = createAssessmentsStore({ storage });
  await store.load();
  await store.update(() => history);
  return { device, store };
}

describe('saved assessments', () => {
  test('saving twice stores one assessment', async () => {
    const { store } = await createLoadedStore([]);

    await Promise.all([store.saveAssessment(NEW_ASSESSMENT), store.saveAssessment(NEW_ASSESSMENT)]);

    expect(store.getState().data).toHaveLength(1);
  });

  test('refuses at the limit and drops nothing', async () => {
    const history = createSampleAssessments(MAX_SAVED_ASSESSMENTS);
    const { store } = await createLoadedStore(history);

    expect(await store.saveAssessment(NEW_ASSESSMENT)).toBe('limitReached');
    expect(store.getState().data).toBe(history);
  });

  test('replaces only the oldest on request', async () => {
    const { store } = await createLoadedStore(SAMPLE_ASSESSMENTS);

    await store.replaceOldestAssessment(NEW_ASSESSMENT);

    expect(store.getState().data).toEqual([NEW_ASSESSMENT, ...SAMPLE_ASSESSMENTS.slice(0, 2)]);
  });

  test.each(ASSESSMENT_SETTINGS)(
    'a full history with every %s sign fits on Android',
    async (setting) => {
      const overrides = Object.fromEntries(
        getQuestions(setting).map(({ id }) => [id, 'sometimes']),
      );
      const history = Array(MAX_SAVED_ASSESSMENTS).fill(createSampleAssessment(setting, overrides));

      const { device } = await createLoadedStore(history);

      const ciphertext = device.getState().storedValues['record.assessments'];
      expect(ciphertext?.length).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
    },
  );

  test('SIGNS defines exactly the published sign ids', () => {
    expect(new Set(Object.keys(SIGNS))).toEqual(new Set(PUBLISHED_SIGN_IDS));
  });
});

describe('comparison', () => {
  const [latestPrivate, onlyPublic, firstPrivate] = SAMPLE_ASSESSMENTS;

  test('skips assessments of the other setting', () => {
    expect(findPreviousAssessment(latestPrivate, SAMPLE_ASSESSMENTS)).toBe(firstPrivate);
  });

  test('compares an unsaved result with the latest saved one', () => {
    expect(findPreviousAssessment(NEW_ASSESSMENT, SAMPLE_ASSESSMENTS)).toBe(latestPrivate);
  });

  test('the first assessment of a setting has no new signs', () => {
    const previous = findPreviousAssessment(onlyPublic, SAMPLE_ASSESSMENTS);

    expect(getNewSigns(onlyPublic, previous)).toEqual([]);
  });
});

describe('a draft saved before the questions changed', () => {
  test('resumes at an earlier question that has no answer', () => {
    const draft = { ...SAMPLE_DRAFT, answers: SAMPLE_DRAFT.answers.slice(1) };

    expect(restoreProgress(draft).questionIndex).toBe(0);
  });

  test('ignores a removed question', () => {
    const answers = [...SAMPLE_DRAFT.answers, { questionId: 'removed', value: 'yes' as const }];

    const progress = restoreProgress({ ...SAMPLE_DRAFT, answers, currentQuestionId: 'removed' });

    expect(progress).toEqual({ answers: SAMPLE_DRAFT.answers, questionIndex: 3 });
  });
});
