import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function LanguageScreen(): ReactNode {
  return <Screen title="Language">{null}</Screen>;
}
