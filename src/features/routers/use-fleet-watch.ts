import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { LockContext } from '@/connection/lock/lock-context';
import { useStorage } from '@/ui/hooks/stored';
import { CoveredContext } from '@/ui/overlays/covered';
import { FleetWatch } from './fleet-watch';

/** Probes while the list is in view. A change in `routerCount` starts afresh, which lets go of a deleted router. */
export function useFleetWatch(routerCount: number): FleetWatch {
  const storage = useStorage();
  const lock = useContext(LockContext);
  const [watch] = useState(() => new FleetWatch(storage, lock));
  const focused = useIsFocused();
  const covered = useContext(CoveredContext);
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const inView = focused && inFront && !covered;
  useEffect(() => {
    if (inView && routerCount > 0) void watch.start();
    return () => watch.stop();
  }, [watch, inView, routerCount]);
  return watch;
}
