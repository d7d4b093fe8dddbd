export * from './colors';
export * from './colorStyles';
export * from './makeStyles';
export * from './metrics';
export * from './typography';
