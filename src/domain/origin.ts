import type { Coordinates } from './coordinates';

/** The server's limit for the `q` parameter. */
export const MAX_ADDRESS_LENGTH = 200;
const MAX_EXACT_ACCURACY_M = 200;

export type AddressMatch = Coordinates & {
  label: string;
  precision: 'intersection' | 'interpolated' | 'area';
};

export type GeocodedAddress = AddressMatch & { alternatives: AddressMatch[] };

/** The point that distances and routes start from. */
export type Origin =
  | ({ kind: 'device'; accuracyM: number | null } & Coordinates)
  | ({ kind: 'address' } & GeocodedAddress);

export function isApproximateOrigin(origin: Origin): boolean {
  if (origin.kind === 'address') return origin.precision !== 'intersection';
  return origin.accuracyM !== null && origin.accuracyM > MAX_EXACT_ACCURACY_M;
}
