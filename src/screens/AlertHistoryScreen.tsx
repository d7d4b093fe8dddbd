import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function AlertHistoryScreen(): ReactNode {
  return <Screen title="AlertHistory">{null}</Screen>;
}
