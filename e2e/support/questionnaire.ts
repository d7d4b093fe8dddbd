import type { AssessmentSetting } from '../../src/domain/assessment';
import { getQuestions, type QuestionId } from '../../src/domain/questions';
import type { PreviewApp } from './PreviewApp';

/** Goes from Home to the first question. */
export async function startQuestionnaire(app: PreviewApp, setting: AssessmentSetting) {
  await app.pressControl(app.t('features.assessment'));
  await app.pressControl(app.t('assessment:list.newCheck'));
  await app.pressControl(app.t(`assessment:settings.${setting}.title`));
  await app.pressControl(app.t('assessment:introduction.start'));
}

/** Goes from Home to the result, answering yes to `questionId` and no to the rest. */
export async function completeQuestionnaire(
  app: PreviewApp,
  setting: AssessmentSetting,
  questionId: QuestionId,
) {
  await startQuestionnaire(app, setting);
  const questions = getQuestions(setting);
  for (const question of questions) {
    const answer = question.id === questionId ? 'yes' : 'no';
    const action = question === questions.at(-1) ? 'finish' : 'next';
    await app.pressControl(app.t(`assessment:answers.${answer}`), 'radio');
    await app.pressControl(app.t(`assessment:question.${action}`));
  }
}
