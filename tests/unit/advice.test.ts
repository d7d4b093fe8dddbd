import directory from '../../assets/directory.json';
import { createSampleAssessment, type AnswerOverrides } from '../../dev/samples/assessments';
import { selectAdvice, selectHelpLinks } from '../../src/domain/advice';
import { ASSESSMENT_SETTINGS, type AssessmentSetting } from '../../src/domain/assessment';
import { getHelplinePhoneLabel } from '../../src/domain/helplineReference';
import { getQuestions } from '../../src/domain/questions';
import { orderPlanSections } from '../../src/domain/safetyPlan';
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

  test.each(ASSESSMENT_SETTINGS)('every %s sign has a next step', (setting) => {
    const questionsWithoutAdvice = getQuestions(setting).filter(
      ({ id, sign }) => sign !== null && getAdviceIds(setting, { [id]: 'yes' }).length === 0,
    );

    expect(questionsWithoutAdvice).toEqual([]);
  });

  test('the control pattern takes two signs', () => {
    const oneSign = { private_blackmail: 'yes' } as const;

    expect(getAdviceIds('private', oneSign)).not.toContain('controlPattern');
    expect(getAdviceIds('private', { ...oneSign, private_escalation: 'yes' })).toContain(
      'controlPattern',
    );
  });

  test('advice on children takes another sign', () => {
    const children = { private_dependants: 'yes' } as const;

    expect(getAdviceIds('private', children)).toEqual([]);
    expect(getAdviceIds('private', { ...children, private_weapon: 'yes' })).toContain('dependants');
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

  test('no private sign leads to the route for strangers', () => {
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

describe('helpline numbers', () => {
  test('come from the directory', () => {
    expect(
      getHelplinePhoneLabel('linea-106', [{ id: 'linea-106', phoneLabel: '300 000 0001' }]),
    ).toBe('300 000 0001');
  });

  test.each(['linea-123', 'linea-106', 'linea-141', 'linea-purpura'] as const)(
    'the fallback for %s matches the bundled directory',
    (helplineId) => {
      const helpline = directory.helplines.find(({ id }) => id === helplineId);

      expect(getHelplinePhoneLabel(helplineId, [])).toBe(helpline?.phoneLabel);
    },
  );
});

describe('safety plan order', () => {
  test('starts with the attack section without a result', () => {
    expect(orderPlanSections(null)[0]).toMatchObject({ id: 'attack', isPriority: false });
  });

  test.each([
    ['private', 'private_monitoring', 'phone'],
    ['private', 'private_separation', 'leaving'],
    ['private', 'private_strangulation', 'attack'],
    ['public', 'public_stalking', 'street'],
    ['public', 'public_work_harassment', 'evidence'],
  ] as const)('%s: %s puts %s first', (setting, questionId, expectedId) => {
    const sections = orderPlanSections(createSampleAssessment(setting, { [questionId]: 'yes' }));

    expect(sections[0]).toMatchObject({ id: expectedId, isPriority: true });
  });

  test('a result hides no section', () => {
    const assessment = createSampleAssessment('public', { public_followed: 'yes' });

    expect(orderPlanSections(assessment)).toHaveLength(orderPlanSections(null).length);
  });
});
