import type { directory as spanish } from '../es/directory';

export const directory: typeof spanish = {};
