import type { Row, Run } from '@/routeros/command';
import { readFlag, writeFlag } from '@/routeros/values/scalars';
import type { RowChange, Values } from '@/routeros/terminal';
import type { KeptChange } from '@/storage/tables/router-changes';

/** One row of a change. It is stored and shown, so it never holds a secret. */
export type Step = KeptChange['steps'][number] & RowChange;

/** How a row is to be, whatever it is now. With no `after`, it is to be gone. */
export type Wish = Omit<Step, 'before' | 'above'>;

/** A step that is still to be taken, and the rows that it acts on. */
export interface DueStep {
  step: Step;
  ids: string[] | undefined;
}

const COMMENT_MARK = 'Hotspot Monitor: ';
export const NAME_MARK = 'hotspot-monitor';

/** The comment of a row of ours. In a menu without comments, the name starts with `hotspot-monitor`. */
export const marked = (label: string): string => COMMENT_MARK + label;

/** Only such rows are ever added or removed. */
const isOurs = ({ comment = '', name = '' }: Values): boolean =>
  comment.startsWith(COMMENT_MARK) || name.startsWith(NAME_MARK);

export function sameValues(one: Values | undefined, other: Values | undefined): boolean {
  const text = (values?: Values): string => JSON.stringify(values && Object.entries(values).sort());
  return text(one) === text(other);
}

export const sameRow = (one: Wish, other: Wish): boolean =>
  one.menu === other.menu && sameValues(one.key, other.key);

/** The row's values for these fields, spelt as they are written: a flag is printed as true, or left out. */
function valuesOf(row: Row, like: Values, unset: Values = {}): Values {
  return Object.fromEntries(
    Object.entries(like).map(([name, wanted]) => [
      name,
      /^(yes|no)$/.test(wanted) ? writeFlag(readFlag(row[name])) : (row[name] ?? unset[name] ?? ''),
    ]),
  );
}

/** A hotspot puts its own rules at a marker whenever it starts, and those must stay ahead of ours. */
async function topRow(run: Run, menu: string): Promise<string | undefined> {
  const rows = await run({ menu, verb: 'print', fields: ['.id', 'dynamic', 'chain'] });
  const marker = rows.findIndex(({ chain }) => chain === 'unused-hs-chain');
  return rows.slice(marker + 1).find((row) => !readFlag(row.dynamic))?.['.id'];
}

/** What the router lacks of a wish. Undefined when it holds, or when it is about another's row that is gone. */
export async function dueStep(run: Run, wish: Wish): Promise<DueStep | undefined> {
  const { purpose, subject, menu, key, after, first, optional, secret, unset } = wish;
  const step = { purpose, subject, menu, key, after, first, optional, secret, unset };
  const isRecord = Object.keys(key).length === 0;
  const rows = await run({ menu, verb: 'print', where: key });
  const wrong = rows.filter((row) => !after || !sameValues(valuesOf(row, after, unset), after));
  const ids = isRecord ? undefined : wrong.flatMap((row) => row['.id'] ?? []);
  if (wrong[0] && (after || isOurs(key)))
    return { step: { ...step, before: valuesOf(wrong[0], after ?? {}, unset) }, ids };
  if (rows.length > 0 || !after || !isOurs(key)) return undefined;
  return { step: { ...step, above: first ? await topRow(run, menu) : undefined }, ids };
}

/** The step as it is sent. Undoing it, with no password, empties the field again. */
export const withSecret = (step: Step, password = ''): Step =>
  step.secret && step.after ? { ...step, after: { ...step.after, [step.secret]: password } } : step;

export async function takeStep(run: Run, { step, ids }: DueStep, password?: string): Promise<void> {
  const { menu, key, before, after, above } = withSecret(step, password);
  if (!after) await run({ menu, verb: 'remove', ids });
  else if (before) await run({ menu, verb: 'set', ids, args: after });
  else await run({ menu, verb: 'add', args: { ...key, ...after, ...(above && { 'place-before': above }) } });
}
