import { inSlices } from '@/lib/in-slices';
import type { Batch, BatchCode } from '@/storage/tables/batches';
import type { Ledger } from '../sales/ledger';
import type { Sale } from '../sales/sale';
import { NameIndex } from './name-index';

/** What the phone knows of a name, whether or not the router still has it. */
export interface Traces {
  /** Oldest first. */
  sales: readonly Sale[];
  card: Card | undefined;
}

export interface Card {
  batch: Batch;
  code: BatchCode;
}

/** A name that the router refused may be in several batches, so one that it accepted goes first. */
export function cardOf(name: string, batches: readonly Batch[]): Card | undefined {
  const cards = batches.flatMap((batch) => {
    const code = batch.codes.find((each) => each.name === name && !each.taken);
    return code ? [{ batch, code }] : [];
  });
  return cards.find(({ code }) => code.state === 'confirmed') ?? cards[0];
}

/** Every name that was ever sold or made here. */
export interface Past {
  names: NameIndex<string>;
  lastCodeByDevice: ReadonlyMap<string, string>;
}

export async function indexPast(ledger: Ledger | undefined, batches: readonly Batch[]): Promise<Past> {
  const names = new Set<string>();
  const lastCodeByDevice = new Map<string, string>();
  await inSlices(ledger?.sales() ?? [], ({ user, macAddress }) => {
    names.add(user);
    lastCodeByDevice.set(macAddress, user);
  });
  await inSlices(batches, ({ codes }) => codes.forEach(({ name, taken }) => taken || names.add(name)));
  return { names: await NameIndex.of(names, (name) => name), lastCodeByDevice };
}
