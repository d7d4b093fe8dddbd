import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function InstitutionScreen(): ReactNode {
  return <Screen title="Institution">{null}</Screen>;
}
