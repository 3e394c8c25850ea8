import type { ReactNode } from 'react';
import { useAdministrator } from '@/connection/administrator/use-administrator';
import { useConnection } from '@/connection/connection';
import type { Run } from '@/routeros/command';
import { readPolicies } from '@/routeros/menus/access';
import { ifAvailable } from '@/routeros/menus/menu';

interface Rights {
  /** The saved account's way to the router if it has them all, or else an administrator's. Undefined if declined. */
  runWith: (rights: readonly string[]) => Promise<Run | undefined>;
  sheet: ReactNode;
}

export function useRights(): Rights {
  const { run, router } = useConnection();
  const { ask, sheet } = useAdministrator();
  async function runWith(rights: readonly string[]): Promise<Run | undefined> {
    const own = (await ifAvailable(readPolicies(run, router.username))) ?? rights;
    return rights.every((right) => own.includes(right)) ? run : ask(rights);
  }
  return { runWith, sheet };
}
