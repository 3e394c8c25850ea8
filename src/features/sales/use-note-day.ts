import { useEffect } from 'react';
import { useSalesCopy } from '@/connection/use-sales';
import { noteDay } from '@/hotspot/figures/day-note';
import { yieldToScreen } from '@/lib/in-slices';

/** Leaves today's takings where the Router list finds them. The next reading makes up for a failed save. */
export function useNoteDay(syncedAt: number): void {
  const salesCopy = useSalesCopy().data;
  const ledger = salesCopy?.ledger;
  useEffect(() => {
    if (salesCopy)
      yieldToScreen()
        .then(() => noteDay(salesCopy))
        .catch(() => undefined);
  }, [salesCopy, ledger, syncedAt]);
}
