import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** A browser reports zero insets; these are an Android phone's status bar and gesture bar. */
const FAKE_INSETS = { top: 28, bottom: 16, left: 0, right: 0 };
export const PHONE_SIZE = { width: 390, height: 844 };

export function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  const [frame, setFrame] = useState({ x: 0, y: 0, ...PHONE_SIZE });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={FAKE_INSETS}>
          {/* `onLayout` is late in a browser, and the app must never be larger than its frame. */}
          <View testID="safe-area-frame" style={{ width: frame.width, height: frame.height }}>
            {children}
          </View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
