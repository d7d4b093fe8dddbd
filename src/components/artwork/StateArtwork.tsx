import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { artworkColors, makeStyles, radii, sizes, useColors } from '../../theme';
import { Icon, type IconName } from '../Icon';

type Props = { icon: IconName; hasCloud?: boolean };

const WIDTH = 200;
const HEIGHT = 116;
const BADGE_SIZE = 56;

/** The hills under an arch of sky, with the subject's icon. A cloud covers the sun for errors. */
export function StateArtwork({ icon, hasCloud = false }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.artwork} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M0 100A100 100 0 0 1 200 100Z" fill={colors.primaryContainer} />
        <Circle cx={112} cy={54} r={34} fill={artworkColors.sun} opacity={0.22} />
        <Circle cx={112} cy={54} r={22} fill={artworkColors.sun} />
        {hasCloud ? (
          <Path
            d="M72 56A10 10 0 0 1 74 36A15 15 0 0 1 102 34A11 11 0 0 1 106 56Z"
            fill={colors.onBrand}
          />
        ) : (
          <Path
            d="M52 40Q56 35 60 40Q64 35 68 40M66 27Q69 23 72 27Q75 23 78 27"
            stroke={artworkColors.hill}
            strokeWidth={1.8}
            strokeLinecap="round"
            fill="none"
          />
        )}
        <Path
          d="M1 86C22 74 38 56 58 58C80 60 88 74 110 72C130 70 138 52 156 54C174 56 186 76 199 86L200 100H0Z"
          fill={artworkColors.farHill}
        />
        <Path d="M0 98C26 80 52 76 84 86C116 96 150 70 200 96V104H0Z" fill={artworkColors.hill} />
        <Path
          d="M0 102C60 90 130 108 200 98V104Q200 116 188 116H12Q0 116 0 104Z"
          fill={artworkColors.nearHill}
        />
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={sizes.iconLarge} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  artwork: { alignItems: 'center' },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -BADGE_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
