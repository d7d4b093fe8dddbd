import type { result as spanish } from '../es/result';

export const result: typeof spanish = {};
