import directory from '../../assets/directory.json';
import { createSampleAssessment, type AnswerOverrides } from '../../dev/samples/assessments';
import { selectAdvice, selectHelpLinks } from '../../src/domain/advice';
import { ASSESSMENT_SETTINGS, type AssessmentSetting } from '../../src/domain/assessment';
import { getQuestions } from '../../src/domain/questions';
import { SIGNS } from '../../src/domain/signs';

function getAdviceIds(setting: AssessmentSetting, overrides: AnswerOverrides) {
  return selectAdvice(createSampleAssessment(setting, overrides)).map(({ id }) => id);
}

describe('advice', () => {
  test.each([
    ['private', 'private_self_harm', 'selfHarm'],
    ['private', 'private_strangulation', 'strangulation'],
    ['private', 'private_sexual_violence', 'sexualViolence'],
    ['public', 'public_sexual_violence', 'sexualViolence'],
    ['private', 'private_monitoring', 'monitoredPhone'],
    ['private', 'private_separation', 'separation'],
    ['public', 'public_unsafe_route', 'followed'],
  ] as const)('%s: the middle option on %s puts %s first', (setting, questionId, expectedId) => {
    expect(getAdviceIds(setting, { [questionId]: 'sometimes' })[0]).toBe(expectedId);
  });

  test.each(ASSESSMENT_SETTINGS)('every %s sign selects advice', (setting) => {
    const questionsWithoutAdvice = getQuestions(setting).filter(
      ({ id, sign }) => sign !== null && getAdviceIds(setting, { [id]: 'yes' }).length === 0,
    );

    expect(questionsWithoutAdvice).toEqual([]);
  });

  test('one sign of control does not select controlPattern', () => {
    expect(getAdviceIds('private', { private_blackmail: 'yes' })).not.toContain('controlPattern');
  });

  test('two signs of control select controlPattern', () => {
    const overrides = { private_blackmail: 'yes', private_escalation: 'yes' } as const;

    expect(getAdviceIds('private', overrides)).toContain('controlPattern');
  });

  test('dependants without a sign select no advice', () => {
    expect(getAdviceIds('private', { private_dependants: 'yes' })).toEqual([]);
  });

  test('dependants with a sign select their advice', () => {
    const overrides = { private_dependants: 'yes', private_weapon: 'yes' } as const;

    expect(getAdviceIds('private', overrides)).toContain('dependants');
  });
});

describe('links', () => {
  test.each<[AssessmentSetting, AnswerOverrides, string[]]>([
    ['private', {}, ['information']],
    ['private', { private_weapon: 'yes' }, ['family', 'justice', 'information']],
    ['private', { private_self_harm: 'yes' }, ['health', 'information']],
    ['public', { public_work_harassment: 'yes' }, ['non_family', 'information']],
    ['public', { public_sexual_violence: 'yes' }, ['non_family', 'health', 'information']],
    ['public', { public_partner_pursuit: 'yes' }, ['family', 'information']],
  ])('%s %j links to %j', (setting, overrides, expectedLinks) => {
    expect(selectHelpLinks(createSampleAssessment(setting, overrides))).toEqual(expectedLinks);
  });

  test('no private sign links to non_family', () => {
    const overrides = Object.fromEntries(getQuestions('private').map(({ id }) => [id, 'yes']));

    expect(selectHelpLinks(createSampleAssessment('private', overrides))).not.toContain(
      'non_family',
    );
  });

  test('every sign links to a bundled topic', () => {
    const linkedTopicIds = Object.values(SIGNS).map(({ topicId }) => topicId);

    expect(directory.topics.map(({ id }) => id)).toEqual(expect.arrayContaining(linkedTopicIds));
  });
});
