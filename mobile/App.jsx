import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './src/api/queryClient';
import { FONT_FILES } from './src/constants/fonts';
import AccountSync from './src/context/AccountSync';
import { AdaptersContext } from './src/context/AdaptersContext';
import { DataProvider } from './src/context/DataContext';
import { LanguageProvider } from './src/context/LanguageContext';
import { SessionProvider } from './src/context/SessionContext';
import { SignInPromptProvider } from './src/context/SignInPromptContext';
import StoredBlocksLoader from './src/context/StoredBlocksLoader';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { openSignIn } from './src/navigation/navigationRef';
import RootNavigator from './src/navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

/** @param {{adapters: typeof import('./src/adapters').deviceAdapters}} props */
export default function App({ adapters }) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  // After a `fontError` the app stays usable in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider>
              <ThemeProvider>
                <ToastProvider>
                  <SessionProvider>
                    <DataProvider>
                      <StoredBlocksLoader>
                        <AccountSync />
                        <SignInPromptProvider onPrompt={openSignIn}>
                          <RootNavigator onReady={SplashScreen.hide} />
                        </SignInPromptProvider>
                      </StoredBlocksLoader>
                    </DataProvider>
                  </SessionProvider>
                </ToastProvider>
              </ThemeProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
