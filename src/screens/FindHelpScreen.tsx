import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function FindHelpScreen(): ReactNode {
  return <Screen title="FindHelp">{null}</Screen>;
}
