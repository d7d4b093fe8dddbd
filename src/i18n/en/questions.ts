import type { questions as spanish } from '../es/questions';

export const questions: typeof spanish = {};
