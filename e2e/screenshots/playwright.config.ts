import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { findChromium } from '../support/find-chromium';
import { VARYING_AUDIO_PATH } from './support/microphone';
import { variant, variantName } from './support/variant';

const README_FILE = 'readme.capture.ts';
const isReadme = variantName === 'readme';

export default defineConfig({
  ...baseConfig,
  testMatch: isReadme ? README_FILE : '*.capture.ts',
  testIgnore: isReadme ? [] : README_FILE,
  tsconfig: '../tsconfig.json',
  globalSetup: ['../support/global-setup.ts', './support/global-setup.ts'],
  workers: '75%',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    ...baseConfig.use,
    locale: variant.language,
    deviceScaleFactor: isReadme ? 2 : 1,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${VARYING_AUDIO_PATH}`,
      ],
    },
  },
});
