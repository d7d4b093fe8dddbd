import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = ScreenHeaderProps & {
  children: ReactNode;
  /** The primary action, fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child is a list or a map; a list takes `screenContentStyle`. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
};

export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxxl,
};

export function Screen({
  children,
  footer,
  isScrollable = true,
  scrollRef,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // The tab bar's centre button rises into the screen.
  const footerPadding = isAboveTabBar ? spacing.xxxl : bottomInset + spacing.md;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the form gets that inset back.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
