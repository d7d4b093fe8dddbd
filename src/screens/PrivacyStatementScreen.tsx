import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function PrivacyStatementScreen(): ReactNode {
  return <Screen title="PrivacyStatement">{null}</Screen>;
}
