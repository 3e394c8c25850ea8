import { useMemo, useState } from 'react';
import type { HotspotUser } from '@/routeros/menus/users';

export interface Selection {
  /** Names by id, so that an id which changes hands is no longer selected. Undefined outside selection mode. */
  chosen: ReadonlyMap<string, string> | undefined;
  toggle: (user: HotspotUser) => void;
  /** An empty list stays in selection mode. */
  choose: (users: readonly HotspotUser[]) => void;
  stop: () => void;
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState<ReadonlyMap<string, string>>();
  return useMemo(
    () => ({
      chosen,
      toggle: ({ id, name }) =>
        setChosen((before) => {
          const after = new Map(before);
          if (after.get(id) === name) after.delete(id);
          else after.set(id, name);
          return after;
        }),
      choose: (users) => setChosen(new Map(users.map(({ id, name }) => [id, name]))),
      stop: () => setChosen(undefined),
    }),
    [chosen],
  );
}
