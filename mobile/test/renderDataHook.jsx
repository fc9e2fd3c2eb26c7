import { QueryClientProvider } from '@tanstack/react-query';
import { renderHookAsync, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../src/api/queryClient';
import { AdaptersContext } from '../src/context/AdaptersContext';
import { DataProvider } from '../src/context/DataContext';
import { SessionProvider } from '../src/context/SessionContext';
import { SignInPromptProvider } from '../src/context/SignInPromptContext';
import { ThemeProvider } from '../src/context/ThemeContext';
import { ToastProvider } from '../src/context/ToastContext';
import { createTestDevice } from './renderApp';

/** Renders `useHook`, and `children` beside it, under the app's providers. The other options are those of `renderApp`. */
export async function renderDataHook(useHook, { children: siblings, ...options } = {}) {
  const device = await createTestDevice(options);
  const queryClient = createQueryClient();
  const openSignIn = jest.fn();

  function Providers({ children }) {
    return (
      <AdaptersContext value={device.adapters}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ToastProvider>
              <SessionProvider>
                <DataProvider>
                  <SignInPromptProvider onPrompt={openSignIn}>
                    {children}
                    {siblings}
                  </SignInPromptProvider>
                </DataProvider>
              </SessionProvider>
            </ToastProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </AdaptersContext>
    );
  }

  const rendered = await renderHookAsync(useHook, { wrapper: Providers });
  // The providers render nothing until the stored theme and session are loaded.
  await waitFor(() => expect(rendered.result.current).not.toBeNull());
  return { ...device, ...rendered };
}
