import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRouterQuery } from '@/connection/use-router-query';
import { deviceNames } from '@/hotspot/devices/hosts';
import { bindings, leases, type Binding, type Lease } from '@/routeros/menus/devices';
import { ifAvailable } from '@/routeros/menus/menu';

/** Every read of the Devices screen starts with this. */
export const DEVICES_KEY = ['devices'];

const LEASES_SECONDS = 120;

/** Empty where the router has no DHCP server to ask. */
export function useLeases(enabled = true): UseQueryResult<Lease[]> {
  return useRouterQuery({
    key: [...DEVICES_KEY, 'leases'],
    read: async (run) => (await ifAvailable(leases.list(run))) ?? [],
    pollSeconds: LEASES_SECONDS,
    freshSeconds: LEASES_SECONDS,
    enabled,
  });
}

/** By MAC address. Enable it once the list that it adorns has been read, so that it never delays that list. */
export function useDeviceNames({ enabled }: { enabled: boolean }): ReadonlyMap<string, string> {
  const { data } = useLeases(enabled);
  return useMemo(() => deviceNames(data ?? []), [data]);
}

export function useBindings(): UseQueryResult<Binding[]> {
  return useRouterQuery({ key: [...DEVICES_KEY, 'bindings'], read: bindings.list });
}
