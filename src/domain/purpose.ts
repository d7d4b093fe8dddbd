export const PURPOSES = ['information', 'health', 'protection', 'justice'] as const;

export type Purpose = (typeof PURPOSES)[number];
