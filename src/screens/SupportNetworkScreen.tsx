import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function SupportNetworkScreen(): ReactNode {
  return <Screen title="SupportNetwork">{null}</Screen>;
}
