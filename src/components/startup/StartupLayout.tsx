import type { PropsWithChildren, ReactNode } from 'react';

import { useAppName } from '../../hooks/useAppName';
import { BrandMark } from '../artwork/BrandMark';
import { EmergencyCallButton } from '../call/EmergencyCallButton';
import { Screen } from '../Screen';

/** The frame of the start-up error screens, which always offer the emergency call. */
export function StartupLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <Screen
      title={useAppName()}
      headerLeading={<BrandMark size={36} />}
      footer={<EmergencyCallButton />}
    >
      {children}
    </Screen>
  );
}
