import { useMemo } from 'react';
import type { RouterTarget } from '@/hotspot/router-target';
import { useStorage } from '@/ui/hooks/stored';
import { useConnection } from './connection';

export function useRouterTarget(): RouterTarget {
  const { run, router } = useConnection();
  const storage = useStorage();
  return useMemo(() => ({ run, storage, routerId: router.id }), [run, storage, router.id]);
}
