import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

/** The capture group keeps each URL in the result of `split`. */
const URL_PATTERN = /(https:\/\/\S+)/;

type Props = { message: string; tag?: ReactNode };

/** An outgoing SMS. Its text can be copied; its link is coloured but opens nothing. */
export function MessageBubble({ message, tag }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.bubble}>
        <AppText selectable>
          {message.split(URL_PATTERN).map((part, index) => (
            <AppText key={index} color={URL_PATTERN.test(part) ? 'primary' : 'text'}>
              {part}
            </AppText>
          ))}
        </AppText>
      </View>
      {tag ? <View style={styles.tag}>{tag}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  container: { gap: spacing.sm, marginLeft: spacing.sm },
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
  tag: { maxWidth: '100%', alignSelf: 'flex-end' },
}));
