import { createSessionManager } from '@sayline/app/src/session/session-manager';
import { readStoredSession } from '@sayline/app/src/session/stored-session';
import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { MemorySqlDriver } from '@sayline/dev/devices/memory/memory-sql-driver';
import { createScenario } from '@sayline/dev/devices/scenario';
import { TestIdentityProvider } from '@sayline/dev/devices/test-identity-provider';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { importTestAudio, startTestRecording } from '@sayline/dev/testing/app/open-test-account';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { TestClient } from '@sayline/dev/testing/server/test-client';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const server = await setUpTestServer();
const createEmail = () => `${randomUUID()}@example.com`;

async function launchApp(services = createMemoryServices({ apiBaseUrl: server.baseUrl })) {
  const manager = createSessionManager(services);
  await manager.open();
  onTestFinished(() => manager.store.getState().context?.close());
  const getContext = () => manager.store.getState().context;
  return {
    ...manager.actions,
    manager,
    services,
    getContext,
    getStatus: () => manager.store.getState().status,
    signInAs: async email => {
      const provider = new TestIdentityProvider(
        server.baseUrl,
        createScenario({ login: { email } }),
      );
      services.identityProvider.nextResult = await provider.requestIdToken();
      return manager.actions.signIn();
    },
    listNotes: async () => {
      const { database, noteReader } = getContext();
      return (await database.read(db => noteReader.listNotes(db, { scope: 'all' }, 10))).notes;
    },
  };
}

async function launchSignedIn() {
  const app = await launchApp();
  const email = createEmail();
  await app.signInAs(email);
  return { ...app, email };
}

async function getSessionClient({ secureStore }) {
  return new TestClient(server.baseUrl, (await readStoredSession(secureStore)).sessionToken);
}

async function expireSession(app) {
  await (await getSessionClient(app.services)).call('signOut');
  await app.getContext().sync.refresh();
}

it('stays signed out when the server refuses the ID token', async () => {
  const app = await launchApp();

  await expect(app.signIn()).rejects.toMatchObject({ code: 'invalid_id_token' });

  expect(app.getStatus()).toBe('signed_out');
});

it('opens the stored account offline', async () => {
  const { email, manager, services } = await launchSignedIn();
  await manager.closeUnlessRecording();
  services.scenario.setState({ isOffline: true });

  const app = await launchApp(services);

  expect(app.getStatus()).toBe('signed_in');
  expect(app.getContext().store.getState().account.user.email).toBe(email);
});

it('asks for sign-in after a reinstall that kept only the keychain', async () => {
  const { manager, services } = await launchSignedIn();
  await manager.closeUnlessRecording();

  const app = await launchApp({ ...services, sqlDriver: new MemorySqlDriver() });

  expect(app.getStatus()).toBe('signed_out');
});

it('keeps the account open for a recording that outlives the screens', async () => {
  const app = await launchSignedIn();
  const context = app.getContext();
  await startTestRecording(context);

  await app.manager.closeUnlessRecording();
  await app.manager.open();

  expect(app.getContext()).toBe(context);
});

describe('after a 401', () => {
  it('asks for sign-in, and lets a running recording finish', async () => {
    const app = await launchSignedIn();
    const { noteId } = await startTestRecording(app.getContext());

    await expireSession(app);
    await app.getContext().actions.finishRecording(noteId, { durationSec: 2, peaks: [] });

    expect(app.getStatus()).toBe('expired');
    expect(await app.listNotes()).toMatchObject([{ id: noteId, isUploadPending: true }]);
  });

  it('sends the waiting notes once the same account has signed in', async () => {
    const app = await launchSignedIn();
    await expireSession(app);
    const noteId = await importTestAudio(app.getContext());

    await app.signInAs(app.email);

    const client = await getSessionClient(app.services);
    await vi.waitFor(async () => {
      const { note } = await client.call('getNote', { params: { noteId } });
      expect(note.audioByteCount).toBe(3);
    }, 30_000);
  });

  it('refuses another account while a recording runs', async () => {
    const app = await launchSignedIn();
    await startTestRecording(app.getContext());
    await expireSession(app);

    await expect(app.signInAs(createEmail())).rejects.toMatchObject({
      code: 'recording_in_progress',
    });
  });
});

describe('signing out', () => {
  async function signOutWithUnsentAudio() {
    const app = await launchSignedIn();
    await app.getContext().actions.updatePreferences({ isWifiOnlyUpload: true });
    app.services.scenario.setState({ isOffline: true });
    const noteId = await importTestAudio(app.getContext());
    await app.signOut();
    app.services.scenario.setState({ isOffline: false, isCellular: true });
    return { ...app, noteId };
  }

  it('keeps audio that is not uploaded for the same account', async () => {
    const app = await signOutWithUnsentAudio();

    await app.signInAs(app.email);

    const [note] = await app.listNotes();
    expect(note.id).toBe(app.noteId);
    expect(app.services.fileStore.listPaths()).toEqual([note.localAudioPath]);
  });

  it('shows the next account nothing of the previous one', async () => {
    const app = await signOutWithUnsentAudio();

    await app.signInAs(createEmail());
    await app.getContext().sync.refresh();

    expect(await app.listNotes()).toEqual([]);
    expect(app.getContext().store.getState().preferences.isWifiOnlyUpload).toBe(false);
  });

  it('removes the local data when all of it is on the server', async () => {
    const app = await launchSignedIn();

    await app.signOut();

    expect(app.services.sqlDriver.databaseNames).toEqual([]);
    expect(await readStoredSession(app.services.secureStore)).toBeNull();
  });

  it('first sends a deletion that is in its Undo window, which ends the public link', async () => {
    const app = await launchSignedIn();
    const { userId, actions, sync } = app.getContext();
    const noteId = await insertDoneNote(server.context, {
      ownerId: userId,
      segments: ['Off the record.'],
    });
    await sync.refresh();
    const link = await sync.runOnlineAction('shareNote', {
      params: { noteId },
      body: { includeAudio: false },
    });
    await actions.deleteNote(noteId);

    await app.signOut();

    const page = await fetch(new URL(`/s/${link.id}`, server.baseUrl));
    expect(await page.text()).toContain('This link is no longer available');
  });

  it('invalidates the token on the server', async () => {
    const app = await launchSignedIn();
    const client = await getSessionClient(app.services);

    await app.signOut();

    await expect
      .poll(async () => (await client.send('getAccount')).status, { timeout: 30_000 })
      .toBe(401);
  });

  it('is refused while a recording runs', async () => {
    const app = await launchSignedIn();
    await startTestRecording(app.getContext());

    await expect(app.signOut()).rejects.toMatchObject({ code: 'recording_in_progress' });

    expect(app.getStatus()).toBe('signed_in');
  });
});

it('removes the database and all audio with the account', async () => {
  const app = await launchSignedIn();
  await importTestAudio(app.getContext());

  await app.deleteAccount();

  expect(app.getStatus()).toBe('signed_out');
  expect(app.services.sqlDriver.databaseNames).toEqual([]);
  expect(app.services.fileStore.listPaths()).toEqual([]);
});
