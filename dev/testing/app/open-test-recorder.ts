import { getAudioInputs } from '@sayline/app/src/audio/audio-inputs';
import type { Recorder } from '@sayline/app/src/audio/recorder/recorder';
import type { LocalNote } from '@sayline/app/src/database/types';
import { createI18n } from '@sayline/app/src/i18n/create-i18n';
import { getAdtsDurationMs, scanAdtsFrames } from '@sayline/contracts';
import { createMemoryServices, type MemoryServices } from '../../devices/memory/memory-services';
import { openTestAccount, type TestAccountContext } from './open-test-account';

interface TestRecorder {
  recorder: Recorder;
  services: MemoryServices;
  account: TestAccountContext;
  listNotes(): Promise<LocalNote[]>;
  /** The duration of the frames in the note's audio file. */
  measureAudioMs(note: LocalNote): number;
}

/** A recorder on a real database, as the app creates it at launch. */
export async function openTestRecorder(
  services: MemoryServices = createMemoryServices(),
): Promise<TestRecorder> {
  const account = await openTestAccount({ services });
  const t = createI18n('en-US').getFixedT(null, 'recorder');
  const { database, noteReader } = account;
  return {
    recorder: getAudioInputs(services, account.actions, t).recorder,
    services,
    account,
    listNotes: async () =>
      (await database.read(db => noteReader.listNotes(db, { scope: 'own' }, 100))).notes,
    measureAudioMs: note =>
      getAdtsDurationMs(
        scanAdtsFrames(services.fileStore.readFile(note.localAudioPath ?? '')).frames,
      ),
  };
}

/** The same phone after its process was killed: only files, databases and the keychain remain. */
export function createRestartedServices({
  scenario,
  fileStore,
  secureStore,
  sqlDriver,
}: MemoryServices): MemoryServices {
  return createMemoryServices({ scenario, fileStore, secureStore, sqlDriver });
}
