import type { rights as spanish } from '../es/rights';

export const rights: typeof spanish = {};
