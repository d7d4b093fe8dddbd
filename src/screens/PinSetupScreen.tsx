import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function PinSetupScreen(): ReactNode {
  return <Screen title="PinSetup">{null}</Screen>;
}
