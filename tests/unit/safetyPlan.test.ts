import { createSampleAssessment } from '../../dev/samples/assessments';
import { orderPlanSections } from '../../src/domain/safetyPlan';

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
