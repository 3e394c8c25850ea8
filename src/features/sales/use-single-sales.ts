import { startTransition, useEffect, useMemo, useState } from 'react';
import { useTakings } from '@/connection/use-sales';
import {
  listSingleSales,
  searchSingleSales,
  type Matches,
  type Selection,
  type SingleSale,
} from '@/hotspot/figures/single-sales';
import { useLatest } from '@/ui/hooks/use-latest';

/** Both are worked out in slices, and the last matches stay on show meanwhile. */
export function useSingleSales(
  selection: Selection,
  search: string,
): { all: SingleSale[] | undefined; matches: Matches | undefined } {
  const takings = useTakings();
  const all = useLatest(useMemo(() => takings && listSingleSales(takings, selection), [takings, selection]));
  const [matches, setMatches] = useState<Matches>();
  useEffect(() => {
    if (!all) return;
    const typing = new AbortController();
    void searchSingleSales(all, search, typing.signal).then(
      (found) => found && startTransition(() => setMatches(found)),
    );
    return () => typing.abort();
  }, [all, search]);
  return { all, matches };
}
