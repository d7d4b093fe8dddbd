import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { artworkColors, radii } from '../../theme';

const WIDTH = 390;
const HEIGHT = 170;
const SUN_X = 268;
const LOWEST_SUN_Y = 104;
const HIGHEST_SUN_Y = 64;

/** The hills behind the sheet's top edge. The sun rises as `progress` goes from 0 to 1. */
export function DawnArtwork({ progress }: { progress: number }): ReactNode {
  const { width } = useSafeAreaFrame();
  const sunY = LOWEST_SUN_Y + (HIGHEST_SUN_Y - LOWEST_SUN_Y) * progress;
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={SUN_X} cy={sunY} r={64} fill={artworkColors.farHill} opacity={0.1} />
        <Circle cx={SUN_X} cy={sunY} r={46} fill={artworkColors.sun} opacity={0.2} />
        <Circle cx={SUN_X} cy={sunY} r={30} fill={artworkColors.sun} />
        <Path
          d="M0 112C34 106 54 88 82 90C108 92 116 100 138 94C162 87 176 66 200 66C230 66 240 108 268 108C298 108 310 60 342 60C362 60 376 74 390 82V170H0Z"
          fill={artworkColors.hill}
        />
        <Path
          d="M0 126C48 110 92 114 138 122C196 132 226 118 272 124C322 130 352 110 390 110V170H0Z"
          fill={artworkColors.nearHill}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { marginBottom: -radii.sheet } });
