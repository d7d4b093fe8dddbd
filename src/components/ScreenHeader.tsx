import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CHROME_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export type ScreenHeaderProps = {
  title: string;
  /** Shows the back button and a smaller title. */
  onBack?(): void;
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
};

/** Leaves the right end free for Quick Exit, which the app draws above every screen. */
export const headerRowStyle: ViewStyle = {
  minHeight: sizes.header,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingLeft: spacing.lg,
  paddingRight: spacing.lg + sizes.quickExitWidth + spacing.sm,
};

export function ScreenHeader({
  title,
  onBack,
  headerLeading,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View testID="chrome" style={[headerRowStyle, { marginTop: insets.top }]}>
      {onBack && <IconButton icon="chevron-back" label={t('actions.goBack')} onPress={onBack} />}
      {headerLeading}
      <AppText
        role="heading"
        variant={onBack ? 'subheading' : 'title'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
