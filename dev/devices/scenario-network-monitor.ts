import type { NetworkMonitor, NetworkState } from '@sayline/app/src/services/network-monitor';
import type { Unsubscribe } from '@sayline/app/src/services/unsubscribe';
import type { Scenario, ScenarioStore } from './scenario';

function getNetworkState({ isOffline, isCellular }: Scenario): NetworkState {
  return { isOnline: !isOffline, isWifi: !isOffline && !isCellular };
}

export class ScenarioNetworkMonitor implements NetworkMonitor {
  constructor(private readonly scenario: ScenarioStore) {}

  subscribe(listener: (state: NetworkState) => void): Unsubscribe {
    listener(getNetworkState(this.scenario.getState()));
    return this.scenario.subscribe((current, previous) => {
      if (current.isOffline !== previous.isOffline || current.isCellular !== previous.isCellular) {
        listener(getNetworkState(current));
      }
    });
  }
}
