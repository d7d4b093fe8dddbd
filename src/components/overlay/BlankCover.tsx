import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { useServices, useStores } from '../../hooks/useAppContext';
import { makeStyles } from '../../theme';

/** Covers the app while it is not active, so that the app switcher shows nothing. */
export function AppSwitcherCover(): ReactNode {
  return <View testID="app-switcher-cover" style={useStyles().cover} />;
}

/** The blank screen after a Quick Exit. */
export function QuickExitCover(): ReactNode {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const { session } = useStores();

  useEffect(() => {
    Keyboard.dismiss();
    // The next frame is blank; only then does the app leave the foreground.
    const frameId = requestAnimationFrame(() => lifecycle.moveToBackground());
    return () => cancelAnimationFrame(frameId);
  }, [lifecycle]);

  return (
    <Pressable
      role="button"
      aria-label={t('quickExit.coverLabel')}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={session.endQuickExit}
      onLongPress={session.endQuickExit}
      style={useStyles().cover}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
