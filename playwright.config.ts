import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  workers: 2,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: LARGE_VIEWPORT,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...[LARGE_VIEWPORT, SMALL_VIEWPORT].flatMap(viewport =>
      (['light', 'dark'] as const).map(colorScheme => ({
        name: `screenshots-${viewport.width}-${colorScheme}`,
        testDir: 'test/screenshots',
        use: {
          viewport,
          colorScheme,
          deviceScaleFactor: 2,
          contextOptions: { reducedMotion: 'reduce' as const },
        },
      }))
    ),
  ],
  webServer: {
    command: `npx sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`,
    url: `http://127.0.0.1:${port}`,
  },
});
