import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function RightsSituationScreen(): ReactNode {
  return <Screen title="RightsSituation">{null}</Screen>;
}
