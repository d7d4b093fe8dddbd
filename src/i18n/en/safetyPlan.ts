import type { safetyPlan as spanish } from '../es/safetyPlan';

export const safetyPlan: typeof spanish = {};
