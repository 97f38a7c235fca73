import { afterEach } from '@jest/globals';
import { createMemoryServices, type MemoryServices } from '../../devices/memory/memory-services';
import { seedAccount } from './seed-account';

export type ServicesOptions = Parameters<typeof seedAccount>[1] & {
  services?: MemoryServices;
  /** True leaves `services` as they are, as for a restart. */
  isSeeded?: boolean;
  isSignedOut?: boolean;
};

const preparedServices: MemoryServices[] = [];

// A recording keeps its session open after unmounting. Online, its sync would keep Jest running.
afterEach(() => {
  preparedServices.splice(0).forEach(({ scenario }) => scenario.setState({ isOffline: true }));
});

/** Returns in-memory services that hold a signed-in account with `changes` applied. */
export async function prepareServices({
  services = createMemoryServices(),
  isSeeded = false,
  isSignedOut = false,
  ...seed
}: ServicesOptions): Promise<MemoryServices> {
  preparedServices.push(services);
  if (!isSeeded && !isSignedOut) {
    await seedAccount(services, seed);
  }
  return services;
}
