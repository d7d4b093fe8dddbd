import type { ReactNode } from 'react';

export function PinOfferDialog(): ReactNode {
  return null;
}
