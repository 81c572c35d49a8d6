import { defineConfig } from '@playwright/test';
import { getLoopbackUrl } from './dev/config';
import { applyEmulatorEnvironment, getStackPorts, ROOT_DIRECTORY } from './dev/stack/environment';
import { findChromium } from './dev/stack/prerequisites';

applyEmulatorEnvironment();

// The tests serve a production build on a port of their own, so they also run beside `npm run dev`.
const port = Math.max(...Object.values(getStackPorts())) + 1;
const viteOptions = '--config dev/vite.config.mts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${ROOT_DIRECTORY}/test-results`,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  use: {
    baseURL: getLoopbackUrl(port),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port}`,
    cwd: ROOT_DIRECTORY,
    url: getLoopbackUrl(port),
    timeout: 180_000,
  },
});
