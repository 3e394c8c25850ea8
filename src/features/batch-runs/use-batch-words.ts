import { useTranslation } from 'react-i18next';
import { useDeviceRecords } from '@/connection/use-evidence';
import { aboutBatch } from '@/hotspot/books/about-batch';
import type { Numbered } from '@/hotspot/books/numbers';
import { useFormat } from '@/ui/format/use-format';

/** `key` is the comment that a batch's users were made with. */
export interface BatchWords {
  /** Good for sorting; 0 when it is not known. */
  madeAt(key: string): number;
  made(key: string): string | undefined;
  seller(key: string): string;
  /** When it was made and for which seller, as far as that is known. */
  facts(key: string): string[];
  /** Its running numbers, if it has any. */
  numbers(batch: Numbered | undefined): string | undefined;
}

export function useBatchWords(): BatchWords {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { books } = useDeviceRecords();
  const seller = (key: string): string => aboutBatch(books, key).seller.name;
  function made(key: string): string | undefined {
    const { madeAt } = aboutBatch(books, key);
    return madeAt ? format.wallTime(madeAt, key.startsWith('vc:') ? 'full' : 'date') : undefined;
  }
  return {
    made,
    seller,
    madeAt: (key) => aboutBatch(books, key).madeAt ?? 0,
    facts: (key) => [made(key), seller(key)].flatMap((fact) => fact || []),
    numbers: ({ firstNumber: first, lastNumber: last } = {}) =>
      first === undefined ? undefined : t('numbers', { first, last }),
  };
}
