import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';

import { fontFamilies, makeStyles } from '../theme';

/** A link inside a paragraph. It inherits the paragraph's size. */
export function InlineLink({
  onPress,
  children,
}: PropsWithChildren<{ onPress(): void }>): ReactNode {
  return (
    <Text role="link" onPress={() => onPress()} style={useStyles().link}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  link: { color: colors.primary, fontFamily: fontFamilies.bold, textDecorationLine: 'underline' },
}));
