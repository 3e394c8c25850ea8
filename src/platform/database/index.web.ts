import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';
import { randomId } from '../random';
import type { OpenDatabase, StoredRecord } from './types';

interface Schema extends DBSchema {
  records: { key: unknown[] & IDBValidKey; value: StoredRecord; indexes: { routerId: string } };
}

type Store = IDBPObjectStore<Schema, ['records'], 'records', 'readwrite'>;

const NAME = 'hotspot-monitor';
const OWNER = 'owner';

export const openDatabase: OpenDatabase = async (onTakenOver) => {
  const indexed = await openDB<Schema>(NAME, 1, {
    upgrade(created) {
      created
        .createObjectStore('records', { keyPath: ['table', 'routerId', 'id'] })
        .createIndex('routerId', 'routerId');
    },
  });

  // A tab works from what it read at its start, so one with an older copy would undo what another has saved.
  const claim = { table: OWNER, routerId: '', id: '', json: JSON.stringify(randomId()) };
  const isOwner = async (store: Pick<Store, 'get'>): Promise<boolean> =>
    (await store.get([OWNER, '', '']))?.json === claim.json;
  const tabs = new BroadcastChannel(NAME);
  if (onTakenOver) {
    tabs.onmessage = async () => {
      if (await isOwner(indexed.transaction('records').store)) return;
      tabs.close();
      onTakenOver();
    };
  }
  await indexed.put('records', claim);
  tabs.postMessage(OWNER);
  if (!onTakenOver) tabs.close();

  let persisting: Promise<boolean> | undefined;
  /** The claim is checked within the transaction, since word of another tab may come late. */
  async function change(work: (store: Store) => Promise<unknown>): Promise<void> {
    const transaction = indexed.transaction('records', 'readwrite', { durability: 'strict' });
    const { store, done } = transaction;
    const worked = isOwner(store).then((owns) => (owns ? work(store) : transaction.abort()));
    // A request that is refused outright does not end the transaction, and the others would be applied.
    await Promise.all([worked.catch(() => transaction.abort()), done]);
    // Otherwise a browser that is short of space may delete the records. Some ask the user, so not before there are any.
    persisting ??= globalThis.navigator?.storage?.persist?.().catch(() => false);
  }

  return {
    // An array sorts after every string, so it ends a range of keys with the same start.
    read: (table) => indexed.getAll('records', IDBKeyRange.bound([table], [table, []])),
    readSome: ({ table, routerId, id }, most) =>
      indexed.getAll('records', IDBKeyRange.bound([table, routerId, id], [table, routerId, []]), most),
    write: (changes) =>
      change((store) =>
        Promise.all(
          changes.map(async ({ table, routerId, id, json }) =>
            json === undefined
              ? store.delete([table, routerId, id])
              : store.put({ table, routerId, id, json }),
          ),
        ),
      ),
    removeRouter: (routerId) =>
      change(async (store) => {
        const keys = await store.index('routerId').getAllKeys(routerId);
        await Promise.all(keys.map((key) => store.delete(key)));
      }),
    clear: () => change((store) => Promise.all([store.clear(), store.put(claim)])),
  };
};
