import { defineConfig } from 'vite';

export default defineConfig({
  logLevel: 'warn',
  build: {
    ssr: true,
    outDir: 'build/scripts',
    rolldownOptions: {
      input: ['scripts/buildProducts.ts', 'scripts/measureCatalog.ts'],
    },
  },
});
