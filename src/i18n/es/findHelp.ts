export const findHelp = {};
