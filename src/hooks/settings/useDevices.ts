import { useMutation, useQuery } from '@tanstack/react-query';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchDevices, signOutDevice, signOutOtherDevices } from '@/services/account';

const DEVICES_QUERY_KEY = ['devices'];

export function useDevices() {
  const { http, queryClient } = useAccountScope();
  const query = useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: () => fetchDevices(http) });
  const onSettled = () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
  const signOutOne = useMutation({
    mutationFn: (deviceId: string) => signOutDevice(http, deviceId),
    onSettled,
  });
  const signOutOthers = useMutation({ mutationFn: () => signOutOtherDevices(http), onSettled });

  return {
    ...getLoadState(query),
    currentDevice: query.data?.find((device) => device.isCurrent),
    otherDevices: query.data?.filter((device) => !device.isCurrent) ?? [],
    signingOutDeviceId: signOutOne.isPending ? signOutOne.variables : null,
    isSigningOutOthers: signOutOthers.isPending,
    signOutDevice: signOutOne.mutate,
    signOutOtherDevices: () => signOutOthers.mutate(),
  };
}
