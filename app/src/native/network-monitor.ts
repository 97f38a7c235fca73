import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Emitter } from '../services/emitter';
import type { NetworkMonitor, NetworkState } from '../services/network-monitor';
import type { Unsubscribe } from '../services/unsubscribe';

/** The app is online when its own server answers, whatever else the network reaches. */
export class NativeNetworkMonitor implements NetworkMonitor {
  private readonly emitter = new Emitter<NetworkState>();
  private state: NetworkState = { isOnline: true, isWifi: false };

  constructor(apiBaseUrl: string) {
    NetInfo.configure({
      reachabilityUrl: `${apiBaseUrl}/health`,
      useNativeReachability: false,
      reachabilityTest: async ({ status }) => {
        // Android's own verdict can replace NetInfo's state, which a passing check then leaves.
        this.setState({ ...this.state, isOnline: status === 200 });
        return status === 200;
      },
    });
    NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
      this.setState({
        // Both values are null until they are known.
        isOnline: isConnected !== false && isInternetReachable !== false,
        isWifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
      });
    });
  }

  subscribe(listener: (state: NetworkState) => void): Unsubscribe {
    listener(this.state);
    return this.emitter.subscribe(listener);
  }

  private setState(state: NetworkState): void {
    if (state.isOnline !== this.state.isOnline || state.isWifi !== this.state.isWifi) {
      this.state = state;
      this.emitter.emit(state);
    }
  }
}
