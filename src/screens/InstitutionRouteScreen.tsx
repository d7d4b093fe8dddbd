import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function InstitutionRouteScreen(): ReactNode {
  return <Screen title="InstitutionRoute">{null}</Screen>;
}
