import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PHONE_SIZE } from '../fakes/FakeSafeAreaProvider';

const MIN_WIDTH_FOR_PANEL = 760;

/** Shows the app at a phone's size beside `panel`, or alone in a narrow window. */
export function PhoneFrame({
  panel,
  children,
}: PropsWithChildren<{ panel: ReactNode }>): ReactNode {
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <View style={hasPanel ? styles.desktop : styles.fullScreen}>
      <View testID="phone" style={hasPanel ? styles.phone : styles.fullScreen}>
        {children}
      </View>
      {hasPanel && panel}
    </View>
  );
}

const styles = StyleSheet.create({
  fullScreen: { flex: 1, overflow: 'hidden' },
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#D6DEE9',
  },
  phone: { ...PHONE_SIZE, maxHeight: '100%', overflow: 'hidden', borderRadius: 32 },
});
