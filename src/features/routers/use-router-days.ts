import { useMemo, useSyncExternalStore } from 'react';
import { routerDay } from '@/hotspot/figures/day-note';
import type { RouterDay } from '@/hotspot/figures/fleet-takings';
import { routers } from '@/storage/tables/routers';
import { sites } from '@/storage/tables/sites';
import { useStorage } from '@/ui/hooks/stored';
import type { TakingsWatch } from './takings-watch';

/** The saved routers that have a figure, by id. */
export function useRouterDays(watch: TakingsWatch): ReadonlyMap<string, RouterDay> {
  const storage = useStorage();
  const notes = useSyncExternalStore(watch.subscribe, watch.current);
  return useMemo(() => {
    const days = new Map<string, RouterDay>();
    for (const { id: routerId } of storage.list(routers)) {
      const note = notes.get(routerId);
      const currency = storage.get(sites, { routerId })?.currency ?? '';
      if (note) days.set(routerId, { note, currency, today: routerDay({ storage, routerId }) });
    }
    return days;
  }, [storage, notes]);
}
