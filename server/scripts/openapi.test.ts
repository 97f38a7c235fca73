import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { generateOpenApiDocument, OPENAPI_FILE } from './openapi';

it('docs/openapi.json is what `npm run openapi:generate` writes', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));

  expect(committedDocument).toEqual(await generateOpenApiDocument());
});
