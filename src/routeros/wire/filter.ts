import { filterInSlices } from '@/lib/in-slices';
import type { Command, Row } from '../command';
import type { Send } from './transport';

/** A command's conditions, each as a field and the values that it may have. */
export function conditions({ where = {} }: Command): [string, readonly string[]][] {
  return Object.entries(where).map(([field, wanted]) => [field, [wanted].flat()]);
}

/** The conditions as the router's query stack, on which whatever is left must all hold. */
export function queryStack(command: Command): string[] {
  const exact = conditions(command).flatMap(([field, values]) =>
    values.flatMap((value, index) => (index === 0 ? [`${field}=${value}`] : [`${field}=${value}`, '#|'])),
  );
  return exact.concat(command.narrow ?? []);
}

/** Arguments as both protocols name them, with the ids and the wanted fields. */
export function attributes({ args, ids, fields }: Command): Record<string, string> {
  return { ...args, ...(ids && { '.id': ids.join(',') }), ...(fields && { '.proplist': fields.join(',') }) };
}

/** Checks printed rows against the conditions, since a minimal server ignores them. */
export function withFilter(send: Send): Send {
  return async (asked, options) => {
    const command = asked.verb === 'print' ? asQuery(asked) : asked;
    const wanted = conditions(command);
    const counts = command.args?.['count-only'] !== undefined;
    // Sent as it is, an empty list could mean every row.
    if (command.ids?.length === 0 || wanted.some(([, values]) => values.length === 0)) {
      return counts ? [{ ret: '0' }] : [];
    }
    if (command.verb !== 'print') return send(command, options);

    const matches = matcher(wanted, command.routerFilters);
    const { onRows } = options;
    const rows = await send(command, {
      ...options,
      onRows: onRows && ((some) => onRows(some.filter(matches))),
    });
    if (counts && rows[0]?.ret !== undefined) return rows;
    const kept = wanted.length > 0 ? await filterInSlices(rows, matches) : rows;
    return counts ? [{ ret: String(kept.length) }] : kept;
  };
}

function asQuery({ ids, ...command }: Command): Command {
  const where = ids ? { ...command.where, '.id': ids } : command.where;
  const checked = command.routerFilters ? [] : Object.keys(where ?? {});
  const fields = command.fields && [...new Set([...command.fields, ...checked])];
  return { ...command, where, fields };
}

const FLAGS = new Set(['disabled', 'dynamic', 'default', 'running', 'invalid', 'authorized', 'bypassed']);

/** A flag may be asked for as yes or no, but is printed as true or false, or left out. */
function spellings(field: string, value: string): (string | undefined)[] {
  if (!FLAGS.has(field)) return [value];
  return value === 'yes' || value === 'true' ? ['true', 'yes'] : ['false', 'no', undefined];
}

function matcher(wanted: [string, readonly string[]][], unsentPasses = false): (row: Row) => boolean {
  const tests = wanted.map(([field, values]) => ({
    field,
    accepted: new Set([
      ...values.flatMap((value) => spellings(field, value)),
      ...(unsentPasses ? [undefined] : []),
    ]),
  }));
  return (row) => tests.every(({ field, accepted }) => accepted.has(row[field]));
}
