import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium';
import { MICROPHONE_AUDIO_PATH } from './support/microphone-audio';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  tsconfig: './tsconfig.json',
  globalSetup: './support/global-setup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_AUDIO_PATH}`,
      ],
    },
  },
});
