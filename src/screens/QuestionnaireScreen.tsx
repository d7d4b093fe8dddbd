import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function QuestionnaireScreen(): ReactNode {
  return <Screen title="Questionnaire">{null}</Screen>;
}
