import type { privacy as spanish } from '../es/privacy';

export const privacy: typeof spanish = {};
