import type { LeftOutRow, ReadyRow } from '@/hotspot/import/preview';
import type { AddOutcome } from '@/hotspot/users/add-users';
import type { Reviewed } from './use-import';

export type ShownRow = LeftOutRow | (ReadyRow & { outcome?: AddOutcome });

export interface RowGroup {
  name: 'unconfirmed' | 'notAdded' | 'added' | 'leftOut' | 'warned' | 'ready' | 'exists';
  rows: ShownRow[];
}

/** The groups that have rows, with those that need attention first. */
export function rowGroups({ preview, result }: Pick<Reviewed, 'preview' | 'result'>): RowGroup[] {
  const sent = result ? preview.ready.map((row, index) => ({ ...row, outcome: result.outcomes[index] })) : [];
  const waiting = result ? [] : preview.ready;
  const ended = (...states: AddOutcome['state'][]): ShownRow[] =>
    sent.filter(({ outcome }) => outcome && states.includes(outcome.state));
  const groups: RowGroup[] = [
    { name: 'unconfirmed', rows: ended('unknown') },
    { name: 'notAdded', rows: ended('failed', 'pending') },
    { name: 'added', rows: ended('added') },
    { name: 'leftOut', rows: preview.leftOut.filter(({ cause }) => cause !== 'exists') },
    { name: 'warned', rows: waiting.filter(({ warning }) => warning) },
    { name: 'ready', rows: waiting },
    {
      name: 'exists',
      rows: ended('exists').concat(preview.leftOut.filter(({ cause }) => cause === 'exists')),
    },
  ];
  return groups.filter(({ rows }) => rows.length > 0);
}
