import { fileURLToPath } from 'node:url';

/** `npm run build` keeps this layout: its bundles are in `src/`, beside `migrations/`. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
