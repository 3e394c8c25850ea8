import { inSlices } from '@/lib/in-slices';
import type { Batch } from '@/storage/tables/batches';
import type { SalesIndex } from '../sales/sales-index';
import { NameIndex } from './name-index';

/** Every name that was ever sold or made here. */
export interface Past {
  names: NameIndex<string>;
  lastCodeByDevice: ReadonlyMap<string, string>;
}

export async function indexPast(
  salesIndex: SalesIndex | undefined,
  batches: readonly Batch[],
): Promise<Past> {
  const names = new Set<string>();
  const lastCodeByDevice = new Map<string, string>();
  await inSlices(salesIndex?.sales() ?? [], ({ user, macAddress }) => {
    names.add(user);
    lastCodeByDevice.set(macAddress, user);
  });
  await inSlices(batches, ({ codes }) => codes.forEach(({ name, taken }) => taken || names.add(name)));
  return { names: await NameIndex.of(names, (name) => name), lastCodeByDevice };
}
