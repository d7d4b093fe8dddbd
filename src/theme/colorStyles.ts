import type { TextStyle, ViewStyle } from 'react-native';

import type { ColorName, Colors } from './colors';
import { makeStyles } from './makeStyles';

function mapColors<Style>(
  colors: Colors,
  toStyle: (color: string) => Style,
): Record<ColorName, Style> {
  const entries = Object.entries(colors).map(([name, color]) => [name, toStyle(color)]);
  return Object.fromEntries(entries);
}

// One prebuilt style per colour, so that the most repeated components create none as they render.
export const useTextColorStyles = makeStyles((colors) =>
  mapColors<TextStyle>(colors, (color) => ({ color })),
);

export const useFillStyles = makeStyles((colors) =>
  mapColors<ViewStyle>(colors, (backgroundColor) => ({ backgroundColor })),
);
