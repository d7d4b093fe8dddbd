import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function EmergencyNumberScreen(): ReactNode {
  return <Screen title="EmergencyNumber">{null}</Screen>;
}
