import { focusManager } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { setInFront } from '@/lib/foreground';
import { DEFAULT_SETTINGS, settings } from '@/storage/tables/settings';
import { ToastHost } from '@/ui/feedback/toast-host';
import { SettingsContext, useRecord } from '@/ui/hooks/stored';
import { ClearOfSides } from '@/ui/layout/side-inset';
import { ConfirmProvider } from '@/ui/overlays/confirm';
import { ThemeProvider } from '@/ui/theme/theme-provider';
import { LanguageProvider } from '@/ui/translations/language-provider';
import { guardApp } from '../counter-mode/guards';
import { AppLock } from '../lock/app-lock';
import { StorageGate } from './storage-gate';

export function RootLayout(): ReactNode {
  // Polling follows the focus manager, so it stops in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      setInFront(state !== 'background');
    });
    return () => subscription.remove();
  }, []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {/* In a browser, the provider that expo-router brings always reports no insets. */}
      <SafeAreaProvider>
        <StorageGate>
          <App />
        </StorageGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function App(): ReactNode {
  const current = useRecord(settings) ?? DEFAULT_SETTINGS;
  return (
    <SettingsContext value={current}>
      <LanguageProvider choice={current.language}>
        <ThemeProvider choice={current.theme}>
          <ClearOfSides>
            <AppLock>
              <ConfirmProvider>
                <Stack screenLayout={guardApp} screenOptions={{ headerShown: false }} />
              </ConfirmProvider>
            </AppLock>
          </ClearOfSides>
          <ToastHost />
        </ThemeProvider>
      </LanguageProvider>
    </SettingsContext>
  );
}
