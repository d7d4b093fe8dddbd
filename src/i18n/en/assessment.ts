import type { assessment as spanish } from '../es/assessment';

export const assessment: typeof spanish = {};
