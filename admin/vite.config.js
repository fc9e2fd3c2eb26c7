import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  build: {
    // Libraries change less often than the pages, so they stay cached across releases.
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules\/react/ },
            { name: 'libraries', test: /node_modules/ },
          ],
        },
      },
    },
  },
  server: {
    // The back office calls the API on its own origin, because the server serves it in production.
    proxy: { '^/(?!console)': process.env.API_URL ?? 'http://127.0.0.1:8080' },
  },
});
