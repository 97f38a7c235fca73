import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PAGE_SCRIPT } from './script';
import { PAGE_STYLES } from './styles';

interface PageAsset {
  contentType: string;
  cacheControl: string;
  content: string | Buffer;
}

const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">' +
  '<rect width="96" height="96" rx="24" fill="#0A6CF0"/>' +
  '<path d="M21 42v12M32 29v38M43 37v22M56 35h20M56 48h20M56 61h11" stroke="#fff" stroke-width="7" stroke-linecap="round"/>' +
  '</svg>';

const FONT_CACHE_CONTROL = 'public, max-age=2592000';
// The style sheet and script change with the templates, so a stale copy must not be used.
const TEXT_CACHE_CONTROL = 'no-cache';

function readFontPackageFile(path: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@fontsource-variable/inter/${path}`));
}

function createTextAsset(mimeType: string, content: string): PageAsset {
  return { contentType: `${mimeType}; charset=utf-8`, cacheControl: TEXT_CACHE_CONTROL, content };
}

function loadPageAssets(): Map<string, PageAsset> {
  const fontFaces = readFontPackageFile('wght.css').toString().replaceAll('./files/', './');
  const assets = new Map([
    ['page.css', createTextAsset('text/css', fontFaces + PAGE_STYLES)],
    ['page.js', createTextAsset('text/javascript', PAGE_SCRIPT)],
    ['logo.svg', createTextAsset('image/svg+xml', LOGO_SVG)],
  ]);
  for (const fileName of fontFaces.match(/[\w-]+\.woff2/g) ?? []) {
    const content = readFontPackageFile(`files/${fileName}`);
    assets.set(fileName, { contentType: 'font/woff2', cacheControl: FONT_CACHE_CONTROL, content });
  }
  return assets;
}

/** By file name. */
export const PAGE_ASSETS: ReadonlyMap<string, PageAsset> = loadPageAssets();
