import type { Batch, BatchCode } from '@/storage/tables/batches';

function mergeCode(here: BatchCode, other: BatchCode | undefined): BatchCode {
  if (!other) return here;
  return {
    ...(here.state !== 'confirmed' && other.state === 'confirmed' ? other : here),
    handedOverAt: here.handedOverAt ?? other.handedOverAt,
    voidedAt: here.voidedAt ?? other.voidedAt,
    deletedAt: here.deletedAt ?? other.deletedAt,
  };
}

/** Whatever either copy knows of a code stays known: that it was made, handed over, voided or given up. */
export function mergeBatch(here: Batch | undefined, other: Batch): Batch {
  // The other phone may have sent them after it made the backup.
  const incoming = other.codes.map((code): BatchCode =>
    code.state === 'pending' ? { ...code, state: 'unknown' } : code,
  );
  if (!here) return { ...other, codes: incoming };

  const others = new Map(incoming.map((code) => [code.name, code]));
  const names = new Set(here.codes.map(({ name }) => name));
  const retired = new Set([...here.retired, ...other.retired]);
  const codes = [
    ...here.codes.map((code) => mergeCode(code, others.get(code.name))),
    ...incoming.filter(({ name }) => !names.has(name)),
  ].filter(({ name, state }) => state === 'confirmed' || !retired.has(name));
  return { ...here, codes, retired: [...retired] };
}
