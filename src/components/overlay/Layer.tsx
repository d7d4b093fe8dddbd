import { use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CoveredContext } from '../../hooks/useAnnouncement';

type Props = PropsWithChildren<{ isCovered: boolean; style?: ViewStyle }>;

/** Fills its parent. While `isCovered`, neither a touch nor a screen reader reaches it. */
export function Layer({ isCovered, style, children }: Props): ReactNode {
  const isAncestorCovered = use(CoveredContext);
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isCovered ? styles.covered : styles.exposed, style]}
    >
      <CoveredContext value={isCovered || isAncestorCovered}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
  exposed: { pointerEvents: 'box-none' },
});
