import { randomUUID } from 'node:crypto';
import { routes } from '@sayline/contracts';
import {
  buildMalformedRequest,
  generateMalformations,
} from '@sayline/dev/testing/server/malformed-requests';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { createRouteResources } from '@sayline/dev/testing/server/valid-requests';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createApi } from './create-api';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
/** These refusals store their cause in the note, where the app reads it. */
const RECORDED_REFUSAL = /"code":"(usage_limit_exceeded|audio_empty|audio_unsupported)"/;

const server = await setUpTestServer();
const api = await createApi(server.context);
const { database, storage } = server.context;

const { rows: tables } = await database.execute(sql`
  select tablename from pg_tables where schemaname = 'public' and tablename <> 'job_heartbeats'`);
const allRows = tables.map(({ tablename }) => `select t::text as row from ${tablename} t`);

/** Changes with any row, job or object. */
async function readStateDigest() {
  const { rows } = await database.execute(`
    select sum(hashtext(row)) as row_hash, (select count(*) from graphile_worker.jobs) as job_count
    from (${allRows.join(' union all ')}) all_rows`);
  return { ...rows[0], keys: await storage.listKeys('') };
}

let resources = await createRouteResources(server);

/** Gives the routes that create something, or take audio, an id that they accept. */
async function prepareParams(name) {
  const { owner, params } = resources;
  if (name === 'uploadAudioPart' || name === 'transcribeNote') {
    return { ...params, noteId: await owner.createNote({ source: 'recorded' }) };
  }
  const isCreation = name === 'createNote' || name === 'createTag';
  return isCreation ? { ...params, noteId: randomUUID(), tagId: randomUUID() } : params;
}

/** An accepted request can start jobs, or delete what the next request names. */
async function settleAcceptedRequest(name) {
  if (routes[name].method === 'DELETE') {
    resources = await createRouteResources(server);
  }
  await server.runAllJobs();
}

it.each(Object.keys(routes))(
  '%s accepts malformed input, or refuses it with a 4xx and writes nothing',
  async name => {
    const property = fc.asyncProperty(generateMalformations(name), async malformation => {
      const valid = { ...resources.owner, params: await prepareParams(name) };
      const digestBefore = await readStateDigest();

      const { statusCode, body } = await api.inject(
        buildMalformedRequest(name, valid, malformation),
      );

      expect(statusCode, body).toBeLessThan(500);
      if (statusCode < 400) {
        await settleAcceptedRequest(name);
      } else if (!RECORDED_REFUSAL.test(body)) {
        expect(await readStateDigest()).toEqual(digestBefore);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
