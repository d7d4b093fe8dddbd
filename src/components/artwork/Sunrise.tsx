import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { artworkColors } from '../../theme';

/** The sun over the eastern hills, for the bottom right corner of a brand gradient. */
export function Sunrise({ width }: { width: number }): ReactNode {
  return (
    <Svg width={width} height={(width * 110) / 240} viewBox="0 0 240 110" aria-hidden>
      <Circle cx={176} cy={58} r={54} fill={artworkColors.farHill} opacity={0.1} />
      <Circle cx={176} cy={58} r={38} fill={artworkColors.sun} opacity={0.2} />
      <Circle cx={176} cy={58} r={24} fill={artworkColors.sun} />
      <Path
        d="M30 110C78 100 104 60 130 60C150 60 158 76 176 76C196 76 204 50 222 50C230 50 236 54 240 58V110Z"
        fill={artworkColors.hill}
      />
      <Path
        d="M0 110C50 108 84 90 124 92C160 94 176 100 204 92C220 87 232 86 240 88V110Z"
        fill={artworkColors.ground}
      />
    </Svg>
  );
}
