import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss()],
  // The entry chunk holds React, the router, zod and moment, which every page needs.
  build: { chunkSizeWarningLimit: 900 },
});
