export type MapViews = Record<string, never>;
