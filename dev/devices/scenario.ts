import type { Plan } from '@sayline/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TestLogin {
  email: string;
  plan?: Plan;
  minutesUsedThisMonth?: number;
}

type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

type PriceOutcome = 'loaded' | 'pending' | 'failed';

/** The conditions that the device stand-ins simulate. */
export interface Scenario {
  isOffline: boolean;
  isCellular: boolean;
  isMicrophoneDenied: boolean;
  hasIncomingCall: boolean;
  isDiskFull: boolean;
  /** 500 fails every API request; 402 fails those that start a transcription. */
  forcedStatusCode: 402 | 500 | null;
  /** `pending` delays the store's product list until this value changes. */
  priceOutcome: PriceOutcome;
  purchaseOutcome: PurchaseOutcome;
  login: TestLogin;
}

export type ScenarioStore = StoreApi<Scenario>;

export function createScenario(overrides: Partial<Scenario> = {}): ScenarioStore {
  return createStore<Scenario>(() => ({
    isOffline: false,
    isCellular: false,
    isMicrophoneDenied: false,
    hasIncomingCall: false,
    isDiskFull: false,
    forcedStatusCode: null,
    priceOutcome: 'loaded',
    purchaseOutcome: 'purchased',
    login: { email: 'free@example.com' },
    ...overrides,
  }));
}

export function getFreeByteCount(scenario: ScenarioStore): number {
  return scenario.getState().isDiskFull ? 0 : 32 * 1024 ** 3;
}

export function assertDiskHasSpace(scenario: ScenarioStore): void {
  if (scenario.getState().isDiskFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}

export function assertOnline(scenario: ScenarioStore): void {
  if (scenario.getState().isOffline) {
    throw new Error('Network request failed');
  }
}
