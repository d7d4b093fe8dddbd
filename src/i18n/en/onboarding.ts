import type { onboarding as spanish } from '../es/onboarding';

export const onboarding: typeof spanish = {};
