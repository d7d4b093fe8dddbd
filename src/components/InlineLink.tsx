import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';

import { fontFamilies, makeStyles, sizes } from '../theme';
import { Icon } from './Icon';

type Props = PropsWithChildren<{
  /** Adds an icon, which says that a tap dials and widens the target of a 3-digit number. */
  isPhone: boolean;
  onPress(): void;
}>;

/** A link inside a paragraph. Nested text takes no `hitSlop`, so its target is one line high. */
export function InlineLink({ isPhone, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Text role="link" onPress={() => onPress()} style={styles.link}>
      {isPhone && (
        <>
          <Icon name="call" size={sizes.iconSmall} />
          &nbsp;
        </>
      )}
      <Text style={styles.label}>{children}</Text>
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  link: { color: colors.primary, fontFamily: fontFamilies.bold },
  label: { textDecorationLine: 'underline' },
}));
