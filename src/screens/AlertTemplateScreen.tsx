import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function AlertTemplateScreen(): ReactNode {
  return <Screen title="AlertTemplate">{null}</Screen>;
}
