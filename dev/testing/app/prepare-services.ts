import { createMemoryServices, type MemoryServices } from '../../devices/memory/memory-services';
import { seedAccount } from './seed-account';

export type ServicesOptions = Parameters<typeof seedAccount>[1] & {
  services?: MemoryServices;
  /** True leaves `services` as they are, as for a restart. */
  isSeeded?: boolean;
  isSignedOut?: boolean;
};

/** Returns in-memory services that hold a signed-in account with `changes` applied. */
export async function prepareServices({
  services = createMemoryServices(),
  isSeeded = false,
  isSignedOut = false,
  ...seed
}: ServicesOptions): Promise<MemoryServices> {
  if (!isSeeded && !isSignedOut) {
    await seedAccount(services, seed);
  }
  return services;
}
