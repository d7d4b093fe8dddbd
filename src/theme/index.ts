export * from './colors';
export * from './makeStyles';
export * from './metrics';
export * from './typography';
