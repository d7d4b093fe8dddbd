import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, MAX_CHROME_FONT_SCALE, radii, sizes } from '../../theme';
import { AppText } from '../AppText';

/** Decorative: the first character of `name` on a pale circle. */
export function ContactAvatar({ name }: { name: string }): ReactNode {
  const [initial] = name;
  return (
    <View aria-hidden testID="chrome" style={useStyles().avatar}>
      <AppText variant="subheading" color="primary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {initial?.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
