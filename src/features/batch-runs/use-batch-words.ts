import { useConnection } from '@/connection/connection';
import { batchOrigin } from '@/hotspot/comment/origin';
import { batches } from '@/storage/tables/batches';
import { useFormat } from '@/ui/format/use-format';
import { useStorage } from '@/ui/hooks/stored';

/** Each takes the comment that a batch's users were made with. */
export interface BatchWords {
  /** Milliseconds, good for sorting; 0 when it is not known. */
  madeAt(key: string): number;
  /** When it was made and for which seller, as far as that is known. */
  facts(key: string): string[];
}

export function useBatchWords(): BatchWords {
  const storage = useStorage();
  const format = useFormat();
  const routerId = useConnection().router.id;
  function about(key: string): { at: number; day?: () => string; seller?: string } {
    const origin = batchOrigin(key);
    if (origin?.maker === 'mikhmon') {
      const { madeOn, seller } = origin;
      return madeOn
        ? { at: madeOn * 1000, day: () => format.wallTime(madeOn, 'date'), seller }
        : { at: 0, seller };
    }
    const batch = origin && storage.get(batches, { routerId, id: origin.batchId });
    return batch
      ? { at: batch.createdAt, day: () => format.phoneTime(batch.createdAt), seller: batch.seller }
      : { at: 0 };
  }
  return {
    madeAt: (key) => about(key).at,
    facts(key) {
      const { day, seller } = about(key);
      return [day?.(), seller].flatMap((fact) => fact || []);
    },
  };
}
