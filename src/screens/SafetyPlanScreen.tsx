import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function SafetyPlanScreen(): ReactNode {
  return <Screen title="SafetyPlan">{null}</Screen>;
}
