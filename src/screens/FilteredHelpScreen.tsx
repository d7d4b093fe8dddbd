import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function FilteredHelpScreen(): ReactNode {
  return <Screen title="FilteredHelp">{null}</Screen>;
}
