import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function AssessmentResultScreen(): ReactNode {
  return <Screen title="AssessmentResult">{null}</Screen>;
}
