import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function LockScreen(): ReactNode {
  return <Screen title="Lock">{null}</Screen>;
}
