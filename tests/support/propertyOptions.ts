export const PROPERTY_OPTIONS = { seed: 1257, numRuns: 200 };
