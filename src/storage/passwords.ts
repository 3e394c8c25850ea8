import { oneAtATime } from '@/lib/one-at-a-time';
import { secrets } from '@/platform/secrets';
import { orFail } from './storage-error';

// The secure store cannot list its keys, and iOS keeps them over a reinstall.
const INDEX_KEY = 'password-index';

// A sweep must not take a password whose router is still being saved.
const inTurn = oneAtATime();

async function readIndex(): Promise<string[]> {
  return (await secrets.get(INDEX_KEY))?.split(' ').filter(Boolean) ?? [];
}

/** Null means that it has to be asked for again. */
export function readPassword(ref: string): Promise<string | null> {
  return orFail('secret-failed', () => secrets.get(ref));
}

/** Stores the password, then runs `saveOwner` to store the record that refers to it. */
export function keepPassword(ref: string, password: string, saveOwner?: () => Promise<void>): Promise<void> {
  return inTurn(async () => {
    await orFail('secret-failed', async () => {
      await secrets.set(INDEX_KEY, [...new Set([...(await readIndex()), ref])].join(' '));
      await secrets.set(ref, password);
    });
    await saveOwner?.();
  });
}

/** Deletes every password but those still referred to. */
export function sweepPasswords(refsInUse: () => readonly string[]): Promise<void> {
  return inTurn(() =>
    orFail('secret-failed', async () => {
      const index = await readIndex();
      const inUse = new Set(refsInUse());
      const kept = index.filter((ref) => inUse.has(ref));
      if (kept.length === index.length) return;
      for (const ref of index) if (!inUse.has(ref)) await secrets.remove(ref);
      await (kept.length > 0 ? secrets.set(INDEX_KEY, kept.join(' ')) : secrets.remove(INDEX_KEY));
    }),
  );
}
