import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { AppLayers } from './AppLayers';
import { iconFontAssets } from './components/Icon';
import { AppContext, useServices } from './hooks/useAppContext';
import { useAppStartup } from './hooks/useAppStartup';
import { useLanguage } from './hooks/useLanguage';
import { createI18n } from './i18n/createI18n';
import type { Services } from './platform/services';
import { createStores } from './store/createStores';
import { DarkModeContext, fontAssets } from './theme';
import { createPaperTheme } from './theme/libraryThemes';

function ThemedApp(): ReactNode {
  const { SafeAreaProvider, hideSplashScreen } = useServices();
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));

  const isDarkMode = useColorScheme() === 'dark';
  const reducesMotion = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(isDarkMode, reducesMotion),
    [isDarkMode, reducesMotion],
  );

  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const canRender = areFontsLoaded || fontError !== null;
  useAppStartup(i18n, canRender);
  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender, hideSplashScreen]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DarkModeContext value={isDarkMode}>
            <ThemeProvider theme={paperTheme}>{canRender && <AppLayers />}</ThemeProvider>
          </DarkModeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <AppContext value={context}>
      <ThemedApp />
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
