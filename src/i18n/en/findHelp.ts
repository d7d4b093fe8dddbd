import type { findHelp as spanish } from '../es/findHelp';

export const findHelp: typeof spanish = {};
