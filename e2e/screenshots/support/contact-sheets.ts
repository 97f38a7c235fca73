import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { variantName } from './variant';

const STATES_PER_SHEET = 3;
const OUTPUT_DIRECTORY = fileURLToPath(
  new URL(`../../../screenshots/${variantName}`, import.meta.url),
);
const STYLE = `
  body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 16px; background: #6e6e76 }
  figure { display: grid; grid-template-columns: auto auto; gap: 10px; margin: 0 }
  figcaption { grid-column: span 2; color: white; font: bold 24px sans-serif }`;

export interface CapturedState {
  name: string;
  /** PNG files, which fill two columns row by row. */
  images: Buffer[];
}

function renderState({ name, images }: CapturedState): string {
  const tags = images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  return `<figure><figcaption>${name}</figcaption>${tags.join('')}</figure>`;
}

async function removeSheets(baseName: string): Promise<void> {
  for (const fileName of await readdir(OUTPUT_DIRECTORY)) {
    if (fileName.startsWith(`${baseName}.`)) {
      await rm(path.join(OUTPUT_DIRECTORY, fileName));
    }
  }
}

/** Replaces the files `<baseName>.<number>.png` with sheets of `states`, composed in `page`. */
export async function writeContactSheets(
  page: Page,
  baseName: string,
  states: CapturedState[],
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await removeSheets(baseName);
  await page.goto('about:blank');
  for (let offset = 0; offset < states.length; offset += STATES_PER_SHEET) {
    const figures = states.slice(offset, offset + STATES_PER_SHEET).map(renderState);
    const fileName = `${baseName}.${offset / STATES_PER_SHEET + 1}.png`;
    await page.setContent(`<style>${STYLE}</style>${figures.join('')}`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), fullPage: true });
  }
}
