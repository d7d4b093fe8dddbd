import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { sizes, useColors, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontAssets = Ionicons.font;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the surrounding control or text carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = 'primary',
}: Props): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
