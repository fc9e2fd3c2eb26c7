import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { createQueryClient } from '../src/api/queryClient';
import { LanguageProvider } from '../src/context/LanguageContext';
import { ThemeProvider } from '../src/context/ThemeContext';

/** Renders a shared component with the theme and the translations, outside any screen. */
export function renderComponent(element) {
  return renderAsync(
    <QueryClientProvider client={createQueryClient()}>
      <LanguageProvider>
        <ThemeProvider>{element}</ThemeProvider>
      </LanguageProvider>
    </QueryClientProvider>,
  );
}
