import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { fontAssets } from '../styles';
import { iconFontAssets } from './components/common';
import { ServicesContext } from './context/ServicesContext';
import { AppShell } from './navigation/AppShell';
import { createAppStore } from './store/createAppStore';

/** `services` has the shape that createDeviceServices returns. */
export function App({ services }) {
  const [store, setStore] = useState(() => createAppStore(services));
  const [hasLoadedFonts, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const canRender = hasLoadedFonts || fontError !== null;

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  if (!canRender) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <AppShell onRetryLoad={() => setStore(createAppStore(services))} />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
