export type Coordinates = { lat: number; lon: number };
