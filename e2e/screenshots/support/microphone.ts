import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** The port on which the preview's recorder receives samples. */
    microphonePort: MessagePort;
  }
}

/** Chromium's fake microphone plays this file in a loop. The global setup writes it. */
export const VARYING_AUDIO_PATH = fileURLToPath(
  new URL('../../../.data/e2e/varying-microphone.wav', import.meta.url),
);

/** Enables `injectSilence` for recordings that start afterwards. */
export async function exposeMicrophonePort(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(...parameters: ConstructorParameters<typeof AudioWorkletNode>) {
        super(...parameters);
        window.microphonePort = this.port;
      }
    };
  });
}

/** Advances the running recording by `durationSec` without waiting that long. */
export async function injectSilence(page: Page, durationSec: number): Promise<void> {
  await page.evaluate(sampleCount => {
    const data = new Float32Array(sampleCount);
    window.microphonePort.dispatchEvent(new MessageEvent('message', { data }));
  }, durationSec * 16_000);
}
