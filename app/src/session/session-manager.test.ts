import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { startTestRecording } from '@sayline/dev/testing/app/open-test-account';
import { seedAccount } from '@sayline/dev/testing/app/seed-account';
import { createSessionManager } from './session-manager';

it('stays signed in when a recording starts while sign-out sends the outbox', async () => {
  const services = createMemoryServices();
  services.scenario.setState({ isOffline: true });
  await seedAccount(services);
  const manager = createSessionManager(services);
  await manager.open();
  const { context } = manager.store.getState();
  jest.spyOn(context.sync, 'flush').mockImplementation(() => startTestRecording(context));

  await expect(manager.actions.signOut()).rejects.toMatchObject({ code: 'recording_in_progress' });

  expect(manager.store.getState().status).toBe('signed_in');
});
