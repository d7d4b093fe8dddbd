import {
  createContext,
  use,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView } from 'react-native';

import { makeStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  /** Makes the chip a toggle. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

const ScrollerContext = createContext<RefObject<ScrollView | null> | null>(null);

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isSelected && !trailingIcon ? 'checkmark' : icon;
  const scrollerRef = use(ScrollerContext);
  const offsetXRef = useRef(0);

  function handlePress(): void {
    // A chip at the edge scrolls into view, with part of the previous chip still showing.
    scrollerRef?.current?.scrollTo({
      x: Math.max(0, offsetXRef.current - sizes.touchTarget),
      animated: false,
    });
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      onLayout={(event) => (offsetXRef.current = event.nativeEvent.layout.x)}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={sizes.iconSmall} color={color} />}
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const scrollerRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <ScrollerContext value={scrollerRef}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
