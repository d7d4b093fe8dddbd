import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { AssessmentSetting } from '../../domain/assessment';
import { artworkColors, gradients, useColors } from '../../theme';

const { sun, farHill, hill, nearHill, ground } = artworkColors;

function Houses(): ReactNode {
  const { onBrand } = useColors();
  return (
    <>
      <Path d="M34 100V72L56 56L78 72V100ZM150 100V76L168 63L186 76V100Z" fill={farHill} />
      <Path d="M50 74h12v12h-12zM163 78h10v10h-10z" fill={nearHill} />
      <Path d="M82 100V58L114 34L146 58V100Z" fill={onBrand} />
      <Path
        d="M77 61L114 33L151 61"
        stroke={farHill}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Rect x={93} y={66} width={16} height={16} rx={2} fill={sun} />
      <Rect x={119} y={70} width={16} height={30} rx={2} fill={nearHill} />
    </>
  );
}

function Street(): ReactNode {
  const { onBrand, primaryDark } = useColors();
  return (
    <>
      <Path d="M30 100V34h30V100ZM64 100V20h26V100Z" fill={farHill} />
      <Path
        d="M37 44h16M37 54h16M37 64h16M71 30h12M71 40h12M71 50h12"
        stroke={nearHill}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={78} y={58} width={108} height={34} rx={8} fill={onBrand} />
      <Path
        d="M87 65h18v12h-18zM110 65h18v12h-18zM133 65h18v12h-18zM158 65h18v21h-18z"
        fill={nearHill}
      />
      <Circle cx={183} cy={84} r={2.5} fill={sun} />
      <Circle cx={100} cy={92} r={7} fill={primaryDark} />
      <Circle cx={146} cy={92} r={7} fill={primaryDark} />
    </>
  );
}

/** Houses or a street with a bus, in front of the sunrise. */
export function SettingArtwork({ setting }: { setting: AssessmentSetting }): ReactNode {
  return (
    <LinearGradient
      colors={gradients.brand}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={styles.sky}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 112"
        preserveAspectRatio="xMidYMax slice"
        aria-hidden
      >
        <Circle cx={278} cy={56} r={38} fill={sun} opacity={0.2} />
        <Circle cx={278} cy={56} r={24} fill={sun} />
        <Path
          d="M120 100C176 96 200 58 230 58C252 58 258 74 278 74C300 74 310 46 332 46C344 46 352 52 360 58V100Z"
          fill={hill}
        />
        <Rect y={98} width={360} height={14} fill={ground} />
        {setting === 'private' ? <Houses /> : <Street />}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ sky: { width: '100%', aspectRatio: 360 / 112 } });
