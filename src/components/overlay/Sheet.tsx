import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, sizes, spacing } from '../../theme';
import { Backdrop } from './Backdrop';
import { Modal } from './ModalHost';
import { ModalTitle } from './ModalTitle';

type Props = PropsWithChildren<{
  title: string;
  /** Buttons that stay visible when the content has to scroll. */
  footer?: ReactNode;
  /** False keeps the sheet measured off screen, so that it later shows in one frame. */
  isOpen?: boolean;
  onDismiss(): void;
}>;

const ANIMATION_CONFIG = { duration: 160 };
const HANDLE_AREA_HEIGHT = spacing.xs + 2 * spacing.md;

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Its children or its footer hold a button that closes it. */
export function Sheet({ title, footer, isOpen, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - sizes.header - HANDLE_AREA_HEIGHT;
  const [swipeCount, setSwipeCount] = useState(0);

  function handleSwipeDown(): void {
    setSwipeCount(swipeCount + 1);
    onDismiss();
  }

  return (
    <Modal isOpen={isOpen} onDismiss={onDismiss}>
      <Backdrop onPress={onDismiss} />
      <BottomSheet
        // A remount restores the open position after a swipe or a resize, as in split screen.
        key={`${maxHeight}:${swipeCount}`}
        // By default the sheet and its background are single elements labelled in English.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        animationConfigs={ANIMATION_CONFIG}
        // Only the handle drags, so an unsteady tap on Call is never taken for a swipe.
        enableContentPanningGesture={false}
        enablePanDownToClose
        enableOverDrag={false}
        onClose={handleSwipeDown}
        style={styles.sheet}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={{ maxHeight, paddingBottom: insets.bottom + spacing.md }}
          >
            <ScrollView contentContainerStyle={styles.content}>
              <ModalTitle title={title} isCentered />
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  handle: {
    width: 40,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
