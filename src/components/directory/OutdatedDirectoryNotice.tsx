import type { ReactNode } from 'react';

export function OutdatedDirectoryNotice(): ReactNode {
  return null;
}
