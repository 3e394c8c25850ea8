import type { RecordKey } from '@/platform/database/types';

/** A record of any format, which no table has checked yet. */
export interface LooseRecord<Value = unknown> extends RecordKey {
  value: Value;
}

/** One change of shape. It names tables and shapes as they were then, so it never imports today's. */
export interface Rewrite {
  table: string;
  /** What the record becomes: none, one or several, in any table. Of two at one place, the later stays. */
  into(record: LooseRecord): LooseRecord[];
}

/** For the usual change, where each record stays in its place. */
export function eachValue<Old>(table: string, change: (old: Old) => unknown): Rewrite {
  return { table, into: (record) => [{ ...record, value: change(record.value as Old) }] };
}
