import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useDiscreetMode } from '../../hooks/useAppContext';
import { artworkColors, useColors, type ColorName } from '../../theme';
import { Icon } from '../Icon';

type Props = { size: number; color?: ColorName };

/** The sun over the hills, or a neutral notebook in discreet mode. */
export function BrandMark({ size, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  if (useDiscreetMode()) return <Icon name="reader-outline" size={size * 0.8} color={color} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={26} cy={19} r={11} fill={artworkColors.sun} />
      <Path
        d="M2 40C7 29 11 21 16 21C21 21 22 29 26 29C30 29 31 24 35 24C39 24 43 32 46 40Z"
        fill={colors[color]}
      />
    </Svg>
  );
}
