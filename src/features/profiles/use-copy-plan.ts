import { useContext, useState } from 'react';
import { visitRouter } from '@/connection/handles/saved-handle';
import { LockContext } from '@/connection/lock/lock-context';
import { useSite } from '@/connection/use-site';
import { copyPlan, type Agreed, type CopyOutcome } from '@/hotspot/profiles/copy-plan';
import type { Profile } from '@/routeros/menus/profiles';
import { readPassword } from '@/storage/passwords';
import type { SavedRouter } from '@/storage/tables/routers';
import { useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';

type Outcome =
  CopyOutcome | { kind: 'working' } | { kind: 'no-password' } | { kind: 'failed'; error: unknown };

export type CopyState = Outcome & { agreed: Agreed };

interface Copying {
  /** By router id. */
  states: ReadonlyMap<string, CopyState | undefined>;
  busy: boolean;
  start: (router: SavedRouter, agreed: Agreed) => void;
  forget: (router: SavedRouter) => void;
}

/** One router at a time, each after a tap of its own: no login goes anywhere unasked. */
export function useCopyPlan(profile: Profile): Copying {
  const storage = useStorage();
  const lock = useContext(LockContext);
  const { currency } = useSite();
  const [states, setStates] = useState<Copying['states']>(new Map());
  const show = ({ id }: SavedRouter, state?: CopyState): void =>
    setStates((all) => new Map(all).set(id, state));

  async function copyTo(router: SavedRouter, agreed: Agreed): Promise<Outcome> {
    const password = await readPassword(router.passwordRef);
    if (password === null) return { kind: 'no-password' };
    const { run, close } = visitRouter(router, password, lock, storage);
    return copyPlan({ run, storage, routerId: router.id }, { profile, currency }, agreed).finally(close);
  }

  const { start, busy } = useAction(async (router: SavedRouter, agreed: Agreed) => {
    show(router, { kind: 'working', agreed });
    const outcome = await copyTo(router, agreed).catch((error: unknown): Outcome => ({
      kind: 'failed',
      error,
    }));
    show(router, { ...outcome, agreed });
  });
  return { states, busy, start, forget: show };
}
