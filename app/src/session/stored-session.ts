import { idSchema } from '@sayline/contracts';
import { z } from 'zod';
import type { SecureStore } from '../services/secure-store';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({ userId: idSchema, sessionToken: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const value = await secureStore.getItem(SESSION_KEY);
  return value === null ? null : storedSessionSchema.parse(JSON.parse(value));
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: StoredSession,
): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(SESSION_KEY);
}
