import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../types/adapters/network';

function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** A change of type counts: moving from a captive Wi-Fi network to cellular is a reconnection. */
function isSameConnection(first: NetInfoState, second: NetInfoState): boolean {
  return first.type === second.type && first.isConnected === second.isConnected;
}

export function createNativeConnectivity(): Connectivity {
  // By default, NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let pendingState: Promise<NetInfoState> | null = null;

  return {
    async isOnline() {
      // NetInfo.fetch would be stale, since iOS sends no events in the background. Callers share
      // one refresh, because one that starts while another is settling never resolves.
      pendingState ??= NetInfo.refresh().finally(() => {
        pendingState = null;
      });
      return hasConnection(await pendingState);
    },
    addListener(listener) {
      let previousState: NetInfoState | null = null;
      // NetInfo also emits on subscription, on refresh, and when the signal strength changes.
      return NetInfo.addEventListener((state) => {
        const hasChanged = previousState !== null && !isSameConnection(previousState, state);
        previousState = state;
        if (hasChanged) listener(hasConnection(state));
      });
    },
  };
}
