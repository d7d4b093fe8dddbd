import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSizeClasses } from '../../hooks/useSizeClasses';
import { gradients, makeStyles, radii, spacing } from '../../theme';
import { HeaderBackground } from '../overlay/HeaderBackground';
import { headerRowStyle } from '../ScreenHeader';

type Props = {
  /** Controls to the left of Quick Exit. */
  headerControls?: ReactNode;
  /** Shown on the gradient, which takes the height that the sheet leaves. */
  hero: ReactNode;
  children: ReactNode;
  /** Stays in view when large text makes the rest scroll. */
  footer: ReactNode;
  /** For a sheet of text: divides it from the footer, and lets a keyboard scroll it. */
  hasTextContent?: boolean;
};

/** A gradient header over a sheet: the frame of first run and of every PIN screen. */
export function GradientSheetLayout({
  headerControls,
  hero,
  children,
  footer,
  hasTextContent = false,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useSizeClasses();
  const gutter = isCompact ? spacing.lg : spacing.xxl;
  return (
    <View style={styles.screen}>
      <HeaderBackground isGradient />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View testID="chrome" style={headerRowStyle}>
          {headerControls}
        </View>
      </View>
      <ScrollView
        bounces={false}
        tabIndex={hasTextContent ? 0 : undefined}
        contentContainerStyle={styles.content}
      >
        <LinearGradient colors={gradients.brandReversed} style={styles.hero}>
          {hero}
        </LinearGradient>
        <View style={[styles.sheet, isCompact && styles.compactSheet]}>{children}</View>
      </ScrollView>
      <View
        style={[
          hasTextContent ? styles.dividedFooter : styles.footer,
          { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {footer}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { backgroundColor: gradients.brandReversed[0] },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingBottom: radii.sheet },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // In dark mode, only this edge separates the sheet from the gradient.
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  compactSheet: { padding: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xs },
  dividedFooter: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
