import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PORT = Number(process.env.PREVIEW_PORT ?? 4183);

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export function createPreviewServer(
  mode: 'development' | 'production',
): PlaywrightTestConfig['webServer'] {
  return {
    command: `vite build --mode ${mode} && vite preview --port ${PORT} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: mode, VITE_PRODUCTS: 'invented' },
    port: PORT,
    timeout: 300_000,
  };
}

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath,
      args: ['--disable-background-networking'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
  // A development build, so that React's warnings reach the console.
  webServer: createPreviewServer('development'),
});
