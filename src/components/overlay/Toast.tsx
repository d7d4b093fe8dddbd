import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useAppContext';
import { radii, sizes } from '../../theme';

const TOAST_DURATION_MS = 4000;

/** Shows below the header and lets touches through, so it never blocks a call button. */
export function Toast(): ReactNode {
  const { toast } = useStores();
  const message = useStore(toast, (state) => state.message);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={toast.hideToast}
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, { top: insets.top + sizes.header }]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto' },
  toast: { marginHorizontal: 16, marginTop: 0, borderRadius: radii.control },
});
