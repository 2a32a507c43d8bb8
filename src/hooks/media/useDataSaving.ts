import { useStore } from 'zustand';

import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import { getDataSavingPolicy, type DataSavingPolicy } from '@/store/dataSaving';

/** What the data-saving settings allow on the current network. */
export function useDataSaving(): DataSavingPolicy {
  const settings = useStore(useAccountScope().deviceSettings);
  const networkType = useConnection((state) => state.networkType);
  return getDataSavingPolicy(settings, networkType);
}
