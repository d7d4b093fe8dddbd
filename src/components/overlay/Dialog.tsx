import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, sizes, spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Backdrop } from './Backdrop';
import { Modal } from './ModalHost';
import { ModalTitle } from './ModalTitle';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown in order, above the dismiss button. */
  actions: ButtonProps[];
  dismissLabel?: string;
  onDismiss(): void;
};

/** Open while it is rendered. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  actions,
  dismissLabel,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + sizes.header,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <Modal onDismiss={onDismiss}>
      <Backdrop onPress={onDismiss} />
      <View style={[styles.area, margins]}>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <IconBadge icon={icon} tone={tone} />
            <ModalTitle title={title} />
            <AppText style={styles.message}>{message}</AppText>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              variant="text"
              label={dismissLabel ?? t('actions.cancel')}
              onPress={onDismiss}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  area: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
}));
