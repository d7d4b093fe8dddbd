import { use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoveredContext } from '../../hooks/useAnnouncement';

type Props = PropsWithChildren<{ isCovered: boolean }>;

/** Fills its parent. While `isCovered`, neither a touch nor a screen reader reaches it. */
export function Layer({ isCovered, children }: Props): ReactNode {
  const isAncestorCovered = use(CoveredContext);
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[styles.layer, isCovered ? styles.covered : styles.exposed]}
    >
      <CoveredContext value={isCovered || isAncestorCovered}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // A preloaded sheet waits below the screen, and must not make its ancestors scrollable.
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  covered: { pointerEvents: 'none' },
  exposed: { pointerEvents: 'box-none' },
});
