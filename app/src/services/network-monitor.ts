import type { Unsubscribe } from './unsubscribe';

export interface NetworkState {
  isOnline: boolean;
  /** True on Wi-Fi and Ethernet. */
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
