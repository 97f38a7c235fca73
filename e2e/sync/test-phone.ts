import { createApiClient, type ApiClient } from '@sayline/app/src/api/api-client';
import { ApiError } from '@sayline/app/src/api/api-error';
import type { LocalNote } from '@sayline/app/src/database/types';
import { openAccountContext, type AccountContext } from '@sayline/app/src/session/account-context';
import type { RouteName } from '@sayline/contracts';
import {
  createMemoryServices,
  type MemoryServices,
} from '@sayline/dev/devices/memory/memory-services';
import type { TestUser } from '@sayline/dev/testing/server/test-user';

/** `response_lost` means that the server has committed the request. */
type NetworkFault = 'none' | 'request_lost' | 'response_lost';

interface TestPhone extends AccountContext {
  services: MemoryServices;
  /** Replace `getFault` to make the connection unreliable. */
  network: { getFault(name: RouteName): NetworkFault };
  getNote(noteId: string): Promise<LocalNote | null>;
}

/** The app's data layer on the real server. Its sync is online, but not started. */
export async function openTestPhone(user: TestUser): Promise<TestPhone> {
  const services = createMemoryServices();
  const network: TestPhone['network'] = { getFault: () => 'none' };
  const client = createApiClient({
    baseUrl: user.baseUrl,
    getSessionToken: () => user.sessionToken ?? '',
  });
  const api: ApiClient = {
    ...client,
    request: async (name, request) => {
      const fault = network.getFault(name);
      if (fault === 'none') {
        return client.request(name, request);
      }
      if (fault === 'response_lost') {
        await client.request(name, request).catch(() => undefined);
      }
      throw new ApiError('offline');
    },
  };
  const account = await client.request('getAccount');
  const context = await openAccountContext({ services, api, account, userId: user.id });
  context.sync.setNetworkState({ isOnline: true, isWifi: true });
  return {
    ...context,
    services,
    network,
    getNote: noteId => context.database.read(db => context.noteReader.getNote(db, noteId)),
  };
}
