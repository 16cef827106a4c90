import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  plugins: [react()],
  // The timezone database alone is 700 kB, which compresses to about 40.
  build: { chunkSizeWarningLimit: 1500 },
});
