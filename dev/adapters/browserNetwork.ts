import type { NetworkMonitor, NetworkType } from '@/adapters/network';

const NETWORK_EVENTS = ['online', 'offline'];

/** Set `localStorage['kinloop.networkType'] = 'cellular'` to preview data saving. */
function getNetworkType(): NetworkType {
  if (!navigator.onLine) return 'none';
  return localStorage.getItem('kinloop.networkType') === 'cellular' ? 'cellular' : 'wifi';
}

export const browserNetwork: NetworkMonitor = {
  subscribeToNetworkType(listener) {
    const handleChange = () => listener(getNetworkType());
    NETWORK_EVENTS.forEach((name) => window.addEventListener(name, handleChange));
    handleChange();
    return () => NETWORK_EVENTS.forEach((name) => window.removeEventListener(name, handleChange));
  },
};
