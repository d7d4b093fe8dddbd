import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { useServices, useStores } from '../../hooks/useAppContext';
import { makeStyles } from '../../theme';

/** Hides the mounted screens from the app switcher, and in the first frame of a Quick Exit. */
export function OpaqueCover(): ReactNode {
  return <View testID="opaque-cover" style={useStyles().cover} />;
}

/** The blank screen after a Quick Exit. */
export function QuickExitCover(): ReactNode {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const { session, clearTransientState } = useStores();

  useEffect(() => {
    Keyboard.dismiss();
    clearTransientState();
    // The next frame is blank; only then does the app leave the foreground.
    const frameId = requestAnimationFrame(() => lifecycle.moveToBackground());
    return () => cancelAnimationFrame(frameId);
  }, [clearTransientState, lifecycle]);

  return (
    <Pressable
      role="button"
      aria-label={t('quickExit.coverLabel')}
      // VoiceOver lists this as a custom action, under its name unless it has a label.
      accessibilityActions={[{ name: 'longpress', label: t('actions.continue') }]}
      onAccessibilityAction={session.endQuickExit}
      onLongPress={session.endQuickExit}
      style={useStyles().cover}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
