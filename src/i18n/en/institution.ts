import type { institution as spanish } from '../es/institution';

export const institution: typeof spanish = {};
