import { isNoteHeld } from '@sayline/app/src/database/local-note';
import { MAX_UPLOAD_PART_BYTE_COUNT, getFullText, scanAdtsFrames } from '@sayline/contracts';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { importTestAudio, startTestRecording } from '@sayline/dev/testing/app/open-test-account';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openTestPhone } from './test-phone';

const WAIT_OPTIONS = { timeout: 50_000, interval: 50 };
const server = await setUpTestServer();
const speech = generateToneSpeech({ durationSec: 70 });
const wavFile = await encodeAudio(speech.samples, 'wav');
const adtsFile = await encodeAudio(speech.samples, 'aac');
const { frames } = scanAdtsFrames(adtsFile);
const halfByteCount = frames[Math.floor(frames.length / 2)].byteOffset;

async function startPhone(user) {
  const phone = await openTestPhone(user);
  phone.sync.start();
  onTestFinished(async () => {
    await phone.close();
    expect(phone.services.crashReporter.errors).toEqual([]);
  });
  return phone;
}

function waitForNote(phone, noteId, expected) {
  return vi.waitFor(async () => {
    const note = await phone.getNote(noteId);
    expect(note).toMatchObject(expected);
    return note;
  }, WAIT_OPTIONS);
}

const getText = async (phone, noteId) => getFullText(await phone.actions.loadSegments(noteId));

it('transcribes an import of several parts although each kind of response is lost once', async () => {
  const phone = await startPhone(await server.signIn());
  const lostNames = new Set(['createNote', 'uploadAudioPart', 'transcribeNote']);
  phone.network.getFault = name => (lostNames.delete(name) ? 'response_lost' : 'none');

  const noteId = await importTestAudio(phone, wavFile);

  const note = await waitForNote(phone, noteId, { status: 'done' });
  expect(note.audioByteCount).toBe(wavFile.length);
  expect(wavFile.length).toBeGreaterThan(2 * MAX_UPLOAD_PART_BYTE_COUNT);
  expect(await getText(phone, noteId)).toBe(speech.text);
});

it('gives the server a recording as it grows, and finishes it on Stop', async () => {
  const user = await server.signIn();
  const phone = await startPhone(user);

  const { noteId, audioPath } = await startTestRecording(
    phone,
    adtsFile.subarray(0, halfByteCount),
  );
  await vi.waitFor(async () => {
    const { recentSegments } = await user.call('pollLiveTranscript', { params: { noteId } });
    expect(recentSegments).not.toEqual([]);
  }, WAIT_OPTIONS);
  await phone.fileStore.append(audioPath, adtsFile.subarray(halfByteCount));
  await phone.actions.finishRecording(noteId, { durationSec: 70, peaks: [] });

  await waitForNote(phone, noteId, { status: 'done' });
  expect(await getText(phone, noteId)).toBe(speech.text);
});

describe('a recording whose phone goes silent halfway', () => {
  async function finishOnSecondPhone() {
    const user = await server.signIn();
    const firstPhone = await startPhone(user);
    const recording = await startTestRecording(firstPhone, adtsFile.subarray(0, halfByteCount));
    const { noteId } = recording;
    await vi.waitFor(async () => {
      const { note } = await user.call('getNote', { params: { noteId } });
      expect(note.audioByteCount).toBe(halfByteCount);
    }, WAIT_OPTIONS);
    firstPhone.sync.setNetworkState({ isOnline: false, isWifi: false });
    const secondPhone = await startPhone(user);
    await waitForNote(secondPhone, noteId, { status: 'uploading' });
    await secondPhone.actions.finishAbandonedRecording(noteId);
    const note = await waitForNote(secondPhone, noteId, { status: 'done' });
    return { ...recording, firstPhone, note };
  }

  it('can be finished from another phone', async () => {
    const { note } = await finishOnSecondPhone();

    expect(note).toMatchObject({ audioByteCount: halfByteCount, durationSec: 35 });
  });

  it('becomes a second, complete note when its phone returns with more audio', async () => {
    const { firstPhone, noteId, audioPath } = await finishOnSecondPhone();
    await firstPhone.fileStore.append(audioPath, adtsFile.subarray(halfByteCount));
    await firstPhone.actions.finishRecording(noteId, { durationSec: 70, peaks: [] });

    firstPhone.sync.setNetworkState({ isOnline: true, isWifi: true });

    await waitForNote(firstPhone, noteId, { status: 'done', localAudioPath: null });
    const { notes } = await firstPhone.database.read(db =>
      firstPhone.noteReader.listNotes(db, { scope: 'own' }, 10),
    );
    expect(notes).toHaveLength(2);
    await waitForNote(firstPhone, notes[0].id, { status: 'done' });
    expect(await getText(firstPhone, notes[0].id)).toBe(speech.text);
  });
});

it('holds a note over the limit in draft, and transcribes it after an upgrade', async () => {
  const user = await server.signIn({ minutesUsedThisMonth: 29 });
  const phone = await startPhone(user);
  const noteId = await importTestAudio(phone, adtsFile);
  await vi.waitUntil(async () => isNoteHeld(await phone.getNote(noteId)), WAIT_OPTIONS);

  await server.signIn({ email: user.email, plan: 'solo' });
  await phone.sync.refresh();

  await waitForNote(phone, noteId, { status: 'done', errorCode: null });
});

describe('an import whose stated duration is over the limit', () => {
  async function holdImport() {
    const user = await server.signIn({ minutesUsedThisMonth: 29 });
    const phone = await startPhone(user);
    const noteId = await phone.actions.importAudio({
      title: 'Lecture',
      fileExtension: 'wav',
      languageRequested: 'auto',
      durationSec: 70,
      copyTo: path => phone.fileStore.append(path, wavFile),
    });
    await waitForNote(phone, noteId, { status: 'draft', errorCode: 'usage_limit_exceeded' });
    return { user, phone, noteId };
  }

  it('is held before any of it is uploaded', async () => {
    const { user, noteId } = await holdImport();

    const { note } = await user.call('getNote', { params: { noteId } });

    expect(note).toMatchObject({ status: 'draft', audioByteCount: 0 });
  });

  it('is uploaded and transcribed after an upgrade', async () => {
    const { user, phone, noteId } = await holdImport();

    await server.signIn({ email: user.email, plan: 'solo' });
    await phone.sync.refresh();

    await waitForNote(phone, noteId, { status: 'done', errorCode: null });
    expect(await getText(phone, noteId)).toBe(speech.text);
  });
});

it.each([
  ['a text file', new TextEncoder().encode('Not audio at all.'), 'audio_unsupported'],
  ['an empty file', new Uint8Array(), 'audio_empty'],
])('fails %s with its cause', async (_description, bytes, errorCode) => {
  const phone = await startPhone(await server.signIn());

  const noteId = await importTestAudio(phone, bytes);

  const note = await waitForNote(phone, noteId, { status: 'failed' });
  expect(note.errorCode).toBe(errorCode);
});

it('delivers a note to a second phone, which downloads its audio', async () => {
  const user = await server.signIn();
  const firstPhone = await startPhone(user);
  const noteId = await importTestAudio(firstPhone, adtsFile);
  await waitForNote(firstPhone, noteId, { status: 'done', remoteAudioKey: expect.any(String) });

  const secondPhone = await startPhone(user);
  await waitForNote(secondPhone, noteId, { status: 'done', localAudioPath: null });
  const path = await secondPhone.actions.downloadAudio(noteId);

  const { bytes } = await user.send('downloadAudio', { params: { noteId } });
  expect(bytes.equals(secondPhone.services.fileStore.readFile(path))).toBe(true);
  expect(await getText(secondPhone, noteId)).toBe(speech.text);
});

it('removes the local audio of a note that was deleted during its upload', async () => {
  const user = await server.signIn();
  const phone = await startPhone(user);
  phone.sync.setWifiOnlyUpload(true);
  phone.sync.setNetworkState({ isOnline: true, isWifi: false });
  const noteId = await importTestAudio(phone, wavFile);
  await waitForNote(phone, noteId, { isOnServer: true });
  phone.network.getFault = name => (name === 'getChanges' ? 'request_lost' : 'none');

  await user.call('deleteNote', { params: { noteId } });
  phone.sync.setWifiOnlyUpload(false);

  await vi.waitUntil(async () => (await phone.getNote(noteId)) === null, WAIT_OPTIONS);
  expect(phone.services.fileStore.listPaths()).toEqual([]);
});
