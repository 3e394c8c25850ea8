import type { UseQueryResult } from '@tanstack/react-query';
import { useRouterQuery } from '@/connection/use-router-query';
import { readHotspots, type Hotspot } from '@/hotspot/login-page/hotspots';

/** Shared with the login address, which publishing can change too. */
export const PAGES_KEY = ['login-pages'];

export function useHotspots(freshSeconds?: number): UseQueryResult<Hotspot[]> {
  return useRouterQuery({ key: [...PAGES_KEY, 'folders'], read: readHotspots, freshSeconds });
}
