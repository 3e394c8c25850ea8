import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Storage } from '@/storage/storage';
import type { Place, Table } from '@/storage/table';
import { DEFAULT_SETTINGS, type Settings } from '@/storage/tables/settings';

/** Inside the demo this is a storage of its own, which keeps nothing. */
export const StorageContext = createContext<Storage | undefined>(undefined);
export const SettingsContext = createContext(DEFAULT_SETTINGS);

export function useStorage(): Storage {
  const storage = useContext(StorageContext);
  if (!storage) throw new Error('Storage is not open');
  return storage;
}

export function useSettings(): Settings {
  return useContext(SettingsContext);
}

function useStored<Result>(table: Table<unknown>, read: (storage: Storage) => Result): Result {
  const storage = useStorage();
  const subscribe = useCallback(
    (onChange: () => void) => storage.subscribe(table, onChange),
    [storage, table],
  );
  return useSyncExternalStore(subscribe, () => read(storage));
}

export function useRecord<Value>(table: Table<Value>, place?: Place): Value | undefined {
  return useStored(table, (storage) => storage.get(table, place));
}

export function useRecords<Value>(table: Table<Value>, routerId?: string): readonly Value[] {
  return useStored(table, (storage) => storage.list(table, routerId));
}
