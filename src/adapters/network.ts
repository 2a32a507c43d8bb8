import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

/** `cellular` stands for every metered or unidentified connection. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  /** Calls `listener` with the current type, and then with each change. */
  subscribeToNetworkType(listener: (type: NetworkType) => void): () => void;
}

function getNetworkType(state: NetInfoState): NetworkType {
  if (state.isConnected === false) return 'none';
  return state.type === 'wifi' || state.type === 'ethernet' ? 'wifi' : 'cellular';
}

// The library's reachability check would poll a third party's server. Configuring removes every
// listener, so it happens once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkMonitor = {
  subscribeToNetworkType(listener) {
    return NetInfo.addEventListener((state) => listener(getNetworkType(state)));
  },
};
