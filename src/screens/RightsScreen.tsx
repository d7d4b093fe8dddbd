import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function RightsScreen(): ReactNode {
  return <Screen title="Rights">{null}</Screen>;
}
