import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function AlertScreen(): ReactNode {
  return <Screen title="Alert">{null}</Screen>;
}
