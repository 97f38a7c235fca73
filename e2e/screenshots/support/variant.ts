import { createRequire } from 'node:module';
import { z } from 'zod';

// Playwright compiles the app's files to CommonJS, whose named exports an ES module cannot import.
const { createI18n }: typeof import('@sayline/app/src/i18n/create-i18n') = createRequire(
  import.meta.url,
)('@sayline/app/src/i18n/create-i18n');

const VARIANTS = {
  default: { language: 'en-US', textScale: 1 },
  german: { language: 'de-DE', textScale: 1 },
  'large-text': { language: 'en-US', textScale: 2 },
  readme: { language: 'en-US', textScale: 1 },
};

export const variantName = z
  .enum(['default', 'german', 'large-text', 'readme'])
  .default('default')
  .parse(process.env.VARIANT);

/** The phone's language and text scale, which the VARIANT environment variable selects. */
export const variant = VARIANTS[variantName];

/** Returns the app's text in the variant's language. */
export const t = createI18n(variant.language).getFixedT(null, [
  'common',
  'ai',
  'export',
  'import',
  'note',
  'notes',
  'plans',
  'recorder',
  'settings',
  'share',
  'team',
  'translations',
  'welcome',
]);
