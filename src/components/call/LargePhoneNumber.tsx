import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MAX_CHROME_FONT_SCALE,
  radii,
  spacing,
  toneColors,
  useFillStyles,
  type Tone,
} from '../../theme';
import { AppText } from '../AppText';

const MAX_SHORT_NUMBER_LENGTH = 6;

export function LargePhoneNumber({ phone, tone }: { phone: string; tone: Tone }): ReactNode {
  const { foreground, container } = toneColors[tone];
  const variant = phone.length > MAX_SHORT_NUMBER_LENGTH ? 'displaySmall' : 'display';
  return (
    <View testID="chrome" style={[styles.container, useFillStyles()[container]]}>
      <AppText
        variant={variant}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {phone}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md, borderRadius: radii.card },
});
