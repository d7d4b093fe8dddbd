import type { lock as spanish } from '../es/lock';

export const lock: typeof spanish = {};
