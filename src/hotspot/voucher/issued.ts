import type { Batch, BatchCode } from '@/storage/tables/batches';

/** A code that this device made, with its batch. */
export interface IssuedCode {
  batch: Batch;
  code: BatchCode;
}

/** By name, since a comment may not outlive the first login. */
export type IssuedCodes = ReadonlyMap<string, IssuedCode>;

const known = new WeakMap<readonly Batch[], IssuedCodes>();

/** A name that the router refused may be in several batches, so one that it accepted goes first. */
export function issuedCodes(all: readonly Batch[]): IssuedCodes {
  const last = known.get(all);
  if (last) return last;
  const issued = new Map<string, IssuedCode>();
  for (const batch of all) {
    for (const code of batch.codes) {
      if (!code.taken && issued.get(code.name)?.code.state !== 'confirmed')
        issued.set(code.name, { batch, code });
    }
  }
  known.set(all, issued);
  return issued;
}

/** Only a code that the router confirmed makes a user of that name ours. */
export function confirmedCode(name: string, issued: IssuedCodes): IssuedCode | undefined {
  const found = issued.get(name);
  return found?.code.state === 'confirmed' ? found : undefined;
}
