import type { ReactNode } from 'react';

export function DirectoryRefreshRow(): ReactNode {
  return null;
}
