import * as fc from 'fast-check';

import {
  createAnswers,
  createSampleAssessment,
  type AnswerOverrides,
} from '../../dev/samples/assessments';
import {
  ANSWER_VALUES,
  ASSESSMENT_SETTINGS,
  getResultKind,
  RISK_LEVELS,
  type AnswerValue,
  type AssessmentSetting,
} from '../../src/domain/assessment';
import { getQuestions } from '../../src/domain/questions';
import { getLevelForScore, scoreAnswers } from '../../src/domain/scoring';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

function answerByWeight(setting: AssessmentSetting, weights: number[], value: AnswerValue) {
  const questions = getQuestions(setting).filter(({ weight }) => weights.includes(weight));
  return Object.fromEntries(questions.map(({ id }) => [id, value]));
}

const CONTROL = {
  private_coercive_control: 'yes',
  private_monitoring: 'yes',
  private_blackmail: 'yes',
} as const;
const HARASSMENT = {
  public_unwanted_touching: 'yes',
  public_followed: 'yes',
  public_exposure_or_recording: 'yes',
  public_verbal_harassment: 'yes',
} as const;
const NON_CRITICAL_YES = answerByWeight('private', [0, 1, 2], 'yes');
const CRITICAL_SOMETIMES = answerByWeight('private', [3], 'sometimes');
const ALL_SOMETIMES = answerByWeight('private', [0, 1, 2, 3], 'sometimes');

test.each(ASSESSMENT_SETTINGS)('the %s setting has 15 questions', (setting) => {
  expect(getQuestions(setting)).toHaveLength(15);
});

describe.each<[string, AssessmentSetting, AnswerOverrides, number, string, string]>([
  ['no on every question', 'private', {}, 0, 'low', 'noSigns'],
  ['no on every question', 'public', {}, 0, 'low', 'noSigns'],
  ['sometimes on weight 1', 'private', { private_economic_control: 'sometimes' }, 0, 'low', 'low'],
  ['yes on self-harm', 'private', { private_self_harm: 'yes' }, 0, 'low', 'urgent'],
  ['sometimes on weight 3', 'private', { private_strangulation: 'sometimes' }, 1, 'low', 'urgent'],
  ['sometimes on every weight 3', 'private', CRITICAL_SOMETIMES, 7, 'low', 'urgent'],
  [
    'sometimes on every weight 3',
    'public',
    answerByWeight('public', [3], 'sometimes'),
    6,
    'low',
    'urgent',
  ],
  ['street harassment', 'public', HARASSMENT, 7, 'low', 'low'],
  [
    'control and money',
    'private',
    { ...CONTROL, private_economic_control: 'yes' },
    7,
    'low',
    'low',
  ],
  [
    'control and escalation',
    'private',
    { ...CONTROL, private_escalation: 'yes' },
    8,
    'medium',
    'medium',
  ],
  ['yes below weight 3', 'private', NON_CRITICAL_YES, 11, 'medium', 'urgent'],
  ['sometimes on every question', 'private', ALL_SOMETIMES, 12, 'medium', 'urgent'],
  [
    'the maximum without criticalFlag',
    'private',
    { ...NON_CRITICAL_YES, ...CRITICAL_SOMETIMES },
    18,
    'high',
    'high',
  ],
])('%s (%s)', (_, setting, overrides, score, level, expectedKind) => {
  const assessment = createSampleAssessment(setting, overrides);

  test(`scores ${score} of 32, which is ${level}`, () => {
    expect(assessment).toMatchObject({ score, maxScore: 32, level, criticalFlag: false });
  });

  test(`has the result kind ${expectedKind}`, () => {
    expect(getResultKind(assessment)).toBe(expectedKind);
  });
});

describe.each(ASSESSMENT_SETTINGS)('weight 3 (%s)', (setting) => {
  test.each(Object.keys(answerByWeight(setting, [3], 'yes')))('yes on %s forces high', (id) => {
    expect(createSampleAssessment(setting, { [id]: 'yes' })).toMatchObject({
      score: 3,
      level: 'high',
      criticalFlag: true,
    });
  });
});

test.each([
  [24, 'low'],
  [25, 'medium'],
  [54, 'medium'],
  [55, 'high'],
])('a score of %i out of 100 is %s', (score, expectedLevel) => {
  expect(getLevelForScore(score, 100)).toBe(expectedLevel);
});

test('a maxScore of 0 is low', () => {
  const questions = getQuestions('private').filter(({ weight }) => weight === 0);

  const result = scoreAnswers(questions, createAnswers('private', NON_CRITICAL_YES));

  expect(result).toEqual({ score: 0, maxScore: 0, level: 'low', criticalFlag: false });
});

test('refuses to score with an unanswered question', () => {
  const answers = createAnswers('private').slice(1);

  expect(() => scoreAnswers(getQuestions('private'), answers)).toThrow('private_intimidation');
});

test.each(ASSESSMENT_SETTINGS)('a worse answer never lowers the level (%s)', (setting) => {
  const questions = getQuestions(setting);
  // A `yes` on any other critical question would make all three levels high.
  const overridesArbitrary = fc.record(
    Object.fromEntries(
      questions.map(({ id, weight }) => [
        id,
        weight === 3 ? fc.constantFrom('sometimes', 'no') : fc.constantFrom(...ANSWER_VALUES),
      ]),
    ),
  );

  fc.assert(
    fc.property(overridesArbitrary, fc.constantFrom(...questions), (overrides, { id }) => {
      const getLevelIndex = (value: AnswerValue) =>
        RISK_LEVELS.indexOf(createSampleAssessment(setting, { ...overrides, [id]: value }).level);

      expect(getLevelIndex('sometimes')).toBeGreaterThanOrEqual(getLevelIndex('no'));
      expect(getLevelIndex('yes')).toBeGreaterThanOrEqual(getLevelIndex('sometimes'));
    }),
    PROPERTY_OPTIONS,
  );
});

test('lists the most serious sign first', () => {
  const { signs } = createSampleAssessment('private', {
    private_economic_control: 'yes',
    private_monitoring: 'yes',
    private_strangulation: 'sometimes',
  });

  expect(signs.map(({ id }) => id)).toEqual(['strangulation', 'monitoring', 'economic_control']);
});

test('the middle option is uncertain on critical questions only', () => {
  const { signs } = createSampleAssessment('private', {
    private_weapon: 'sometimes',
    private_monitoring: 'sometimes',
  });

  expect(signs).toMatchObject([
    { id: 'weapon', isUncertain: true },
    { id: 'monitoring', isUncertain: false },
  ]);
});

test('having children is not a sign', () => {
  expect(createSampleAssessment('private', { private_dependants: 'yes' }).signs).toEqual([]);
});
