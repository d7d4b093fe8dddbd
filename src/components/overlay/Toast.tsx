import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useAppContext';
import { makeStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 90;

/** Shows below the header and lets touches through, so it never blocks a call button. */
export function Toast(): ReactNode {
  const { toast } = useStores();
  const message = useStore(toast, (state) => state.message);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS)}
      elevation={4}
      onDismiss={toast.hideToast}
      // Only Android has live regions, and TalkBack would speak the announced message twice.
      accessibilityLiveRegion="none"
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, { top: insets.top + sizes.header }]}
      style={styles.toast}
    >
      <View style={styles.row}>
        <Icon name="information-circle" />
        <AppText variant="control" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Snackbar>
  );
}

const useStyles = makeStyles((colors) => ({
  wrapper: { bottom: 'auto' },
  // Wider than the cards and outlined, so that it stands out on a white card and on a navy one.
  toast: {
    marginHorizontal: spacing.sm,
    marginTop: 0,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
}));
