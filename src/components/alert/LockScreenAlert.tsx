import type { ReactNode } from 'react';

export function LockScreenAlert(props: { onClose(): void }): ReactNode {
  return null;
}
