import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function AssessmentListScreen(): ReactNode {
  return <Screen title="AssessmentList">{null}</Screen>;
}
