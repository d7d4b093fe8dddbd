import type { alert as spanish } from '../es/alert';

export const alert: typeof spanish = {};
