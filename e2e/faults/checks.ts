import assert from 'node:assert/strict';
import { getFullText } from '@sayline/contracts';
import { GENERATED_TITLE, translateText } from '@sayline/dev/testing/cluster/models';
import { notes } from '@sayline/server/src/database/schema/notes';
import { getChargedSeconds } from '@sayline/server/src/usage/usage-ledger';
import type { Cluster } from './cluster';
import type { Resumption } from './job-queue';
import { readSpokenText } from './recordings';
import type { Scenario } from './scenario';

const MAX_RESUME_MS = 30_000;
/** At least one from each recording. None occurs in the server's own messages. */
const SPOKEN_PHRASES = ['planning meeting', 'revised schedule', 'presupuesto', 'printemps'];

export interface RunResult {
  cluster: Cluster;
  scenarios: Scenario[];
  resumptions: Resumption[];
}

function listKeptScenarios({ scenarios }: RunResult): Scenario[] {
  const keptScenarios = scenarios.filter(scenario => scenario.plan.deletion === null);
  assert.ok(keptScenarios.length > 0, 'Every note of this run was deleted');
  return keptScenarios;
}

/** By title. Each rejects when its property does not hold after the faults. */
export const CHECKS: Record<string, (result: RunResult) => Promise<void>> = {
  async 'no note is stuck, and each deleted note is gone'(result) {
    const rows = await result.cluster.context.database.select().from(notes);
    assert.deepEqual(
      rows.map(note => `${note.id} ${note.status}`).sort(),
      listKeptScenarios(result)
        .map(({ noteId }) => `${noteId} done`)
        .sort(),
    );
  },

  async 'no audio is lost'(result) {
    for (const scenario of listKeptScenarios(result)) {
      const { bytes } = await scenario.send('downloadAudio', {
        params: { noteId: scenario.noteId },
      });
      assert.equal(await readSpokenText(bytes), scenario.plan.recording.text);
    }
  },

  async 'no segment is missing or doubled, on the server or through sync'(result) {
    for (const scenario of listKeptScenarios(result)) {
      const { body } = await scenario.send('getNote', { params: { noteId: scenario.noteId } });
      assert.equal(getFullText(body.segments), scenario.plan.recording.text);
      assert.deepEqual(scenario.synced.segments, body.segments);
    }
  },

  async 'each segment is translated once'(result) {
    for (const { synced } of listKeptScenarios(result)) {
      assert.deepEqual(
        synced.translation?.segments,
        synced.segments.map(({ index, text }) => ({ index, text: translateText(text) })),
      );
    }
  },

  async 'no second is charged twice'({ cluster, scenarios }) {
    for (const { noteId, plan } of scenarios) {
      const chargedSeconds = await getChargedSeconds(cluster.context.database, noteId, '');
      const { durationSec } = plan.recording;
      assert.ok(
        plan.deletion ? chargedSeconds <= durationSec : chargedSeconds === durationSec,
        `Note ${noteId} lasts ${durationSec} s and was charged ${chargedSeconds} s`,
      );
    }
  },

  async 'no object is left behind'({ cluster: { context } }) {
    const rows = await context.database.select().from(notes);
    assert.deepEqual(
      await context.storage.listKeys(''),
      rows.map(note => note.remoteAudioKey).sort(),
    );
  },

  async "a killed worker's jobs resume within 30 s"({ resumptions }) {
    assert.deepEqual(
      resumptions.filter(({ durationMs }) => durationMs > MAX_RESUME_MS),
      [],
    );
  },

  async 'no process exits unless it is killed'({ cluster: { apis, workers } }) {
    const crashedProcesses = [...apis, ...workers].filter(child => child.crashCount > 0);
    assert.deepEqual(
      crashedProcesses.map(child => `${child.name} exited ${child.crashCount} times`),
      [],
    );
  },

  async 'the logs hold no transcript, title, token or link id'({ cluster, scenarios }) {
    const log = [...cluster.apis, ...cluster.workers].flatMap(child => child.logLines).join('\n');
    const privateTexts = [
      ...SPOKEN_PHRASES,
      GENERATED_TITLE,
      ...scenarios.flatMap(({ title, sessionToken, linkId }) => [title, sessionToken, linkId]),
    ];
    assert.ok(log.includes('GET /s/:linkId'), 'The log names no request for a public page');
    assert.deepEqual(
      privateTexts.filter(text => text !== '' && log.includes(text)),
      [],
    );
  },
};
