import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from 'react-router/dom';
import Toasts from './components/Toasts';
import { PreferencesProvider } from './context/PreferencesContext';
import { SessionProvider } from './context/SessionContext';
import { router } from './router';

// Requests run regardless of the reported network state and fail visibly, so that the user can retry.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export default function App() {
  return (
    <QueryClientProvider client={queryClient}>
      <PreferencesProvider>
        <SessionProvider>
          <RouterProvider router={router} />
        </SessionProvider>
      </PreferencesProvider>
      <Toasts />
    </QueryClientProvider>
  );
}
