import { use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoveredContext } from '../../hooks/useAnnouncement';

/** Fills its parent. While `isCovered`, neither a touch nor a screen reader reaches it. */
export function Layer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const isAncestorCovered = use(CoveredContext);
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isCovered ? styles.covered : styles.exposed]}
    >
      <CoveredContext value={isCovered || isAncestorCovered}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
  exposed: { pointerEvents: 'box-none' },
});
