import type { Batch } from '@/storage/tables/batches';
import { batchOrigin } from '../comment/origin';

/** The batch that a sale came from. Sales with the same `key` are totalled together. */
export type SaleSource = { key: string; seller: string } & (
  | { kind: 'ours'; batch: Batch }
  /** Made by this app on another phone, or since deleted from this one. */
  | { kind: 'elsewhere'; batchId: string }
  | { kind: 'mikhmon' }
  /** Each counter sale is a batch of one, and a line for each would bury the rest. */
  | { kind: 'single' }
  | { kind: 'none' }
);

export type SourceFinder = (comment: string) => SaleSource;

export function sourceFinder(batches: readonly Batch[]): SourceFinder {
  const ours = new Map(batches.map((batch) => [batch.id, batch]));
  const found = new Map<string, SaleSource>();

  function find(comment: string): SaleSource {
    const origin = batchOrigin(comment);
    if (!origin) return { kind: 'none', key: 'none', seller: '' };
    const { key } = origin;
    if (origin.maker === 'mikhmon') return { kind: 'mikhmon', key, seller: origin.seller.trim() };
    const batch = ours.get(origin.batchId);
    if (!batch) return { kind: 'elsewhere', key, seller: '', batchId: origin.batchId };
    const { seller } = batch;
    return batch.counterSale
      ? { kind: 'single', key: 'single', seller }
      : { kind: 'ours', key, seller, batch };
  }

  return (comment) => {
    const source = found.get(comment) ?? find(comment);
    found.set(comment, source);
    return source;
  };
}
