import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function RightsTopicScreen(): ReactNode {
  return <Screen title="RightsTopic">{null}</Screen>;
}
