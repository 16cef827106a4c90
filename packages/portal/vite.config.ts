// The portal's production build.

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  plugins: [react()],
  build: {
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      output: {
        // Large and seldom changed, so browsers keep them across releases.
        codeSplitting: {
          groups: [
            { name: 'timezones', test: /node_modules[\\/]moment/ },
            {
              name: 'react',
              test: /node_modules[\\/]react(-dom|-router)?[\\/]/,
            },
          ],
        },
      },
    },
  },
});
