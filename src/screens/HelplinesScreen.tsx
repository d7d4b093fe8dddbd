import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function HelplinesScreen(): ReactNode {
  return <Screen title="Helplines">{null}</Screen>;
}
