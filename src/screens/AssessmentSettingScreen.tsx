import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function AssessmentSettingScreen(): ReactNode {
  return <Screen title="AssessmentSetting">{null}</Screen>;
}
