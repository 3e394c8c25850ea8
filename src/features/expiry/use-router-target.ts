import { useMemo } from 'react';
import type { RouterTarget } from '@/hotspot/expiry/target';
import { useStorage } from '@/ui/stored';
import { useConnection } from '../connection/connection';

export function useRouterTarget(): RouterTarget {
  const { run, router } = useConnection();
  const storage = useStorage();
  return useMemo(() => ({ run, storage, routerId: router.id }), [run, storage, router.id]);
}
