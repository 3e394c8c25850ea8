import { useContext } from 'react';
import type { Device } from '@/hotspot/securing/device';
import { useStorage } from '@/ui/hooks/stored';
import { visitRouter } from '../handles/saved-handle';
import { LockContext } from '../lock/lock-context';

export function useDevice(routerId: string): Device {
  const lock = useContext(LockContext);
  const storage = useStorage();
  return { storage, routerId, open: (router, password) => visitRouter(router, password, lock, storage) };
}
