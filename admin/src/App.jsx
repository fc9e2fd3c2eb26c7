import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';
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

const TOAST_OPTIONS = {
  unstyled: true,
  classNames: {
    toast: 'flex w-full items-center gap-3 rounded-xl bg-text px-4 py-3 font-sans text-background shadow-lg',
    actionButton: 'ml-auto shrink-0 font-semibold underline',
  },
};

export default function App() {
  const { t } = useTranslation();
  return (
    <QueryClientProvider client={queryClient}>
      <PreferencesProvider>
        <SessionProvider>
          <RouterProvider router={router} />
        </SessionProvider>
      </PreferencesProvider>
      <Toaster
        position="top-center"
        toastOptions={TOAST_OPTIONS}
        containerAriaLabel={t('common.notifications')}
      />
    </QueryClientProvider>
  );
}
