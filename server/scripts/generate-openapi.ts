import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument, OPENAPI_FILE } from './openapi';

await writeFile(OPENAPI_FILE, `${JSON.stringify(await generateOpenApiDocument(), null, 2)}\n`);
