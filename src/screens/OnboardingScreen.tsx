import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function OnboardingScreen(): ReactNode {
  return <Screen title="Onboarding">{null}</Screen>;
}
