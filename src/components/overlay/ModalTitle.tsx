import { use, useEffect, useRef, type ReactNode } from 'react';
import { Text } from 'react-native';

import { CoveredContext } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { makeStyles, typography } from '../../theme';

type Props = { title: string; isCentered?: boolean };

/** Longer than a sheet's animation, because a screen reader cannot focus an off-screen view. */
const FOCUS_DELAY_MS = 400;

/** The heading of a sheet or dialog, which takes the screen reader's focus when it opens. */
export function ModalTitle({ title, isCentered }: Props): ReactNode {
  const styles = useStyles();
  const { moveScreenReaderFocus } = useServices();
  const isCovered = use(CoveredContext);
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => {
      if (titleRef.current) moveScreenReaderFocus(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCovered, moveScreenReaderFocus, title]);

  return (
    <Text ref={titleRef} role="heading" style={[styles.title, isCentered && styles.centered]}>
      {title}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  title: { ...typography.heading, color: colors.text },
  centered: { textAlign: 'center' },
}));
