import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CHROME_FONT_SCALE, radii, sizes, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type HeaderPillProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  accessibilityHint?: string;
};

type Props = HeaderPillProps & { color: ColorName; style: StyleProp<ViewStyle> };

/** A labelled button in the header row. `style` gives it its fill and width. */
export function HeaderPill({
  label,
  onPress,
  icon,
  accessibilityHint,
  color,
  style,
}: Props): ReactNode {
  return (
    <Touchable
      testID="chrome"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={[styles.pill, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
  },
});
