import { type } from 'arktype';
import { groupBy } from '@/lib/group-by';

// A summary lists what it stands for, so that every device can tell which rows it covers. Facts that many rows share
// are written once for their group, and the rest as columns, with each time as the seconds since the one before.

const group = type({ same: 'object', at: 'number[]', each: 'Record<string, unknown[]>' });

type Group = typeof group.infer;

/** `columnsOf` names the fields that are an item's own, beside its time. */
export function pack<Item extends { at: number }>(
  items: readonly Item[],
  columnsOf: (item: Item) => readonly (keyof Item & string)[],
): Group[] {
  const split = [...items]
    .sort((a, b) => a.at - b.at)
    .map((item) => {
      const columns = columnsOf(item);
      const same = Object.entries(item).filter(([field]) => !['at', ...columns].includes(field));
      return { item, columns, same: Object.fromEntries(same) };
    });
  return [...groupBy(split, ({ same, columns }) => JSON.stringify([same, columns])).values()].map((rows) => ({
    same: rows[0]?.same ?? {},
    at: rows.map(({ item }, index) => item.at - (rows[index - 1]?.item.at ?? 0)),
    each: Object.fromEntries(
      rows[0]?.columns.map((field) => [field, rows.map(({ item }) => item[field])]) ?? [],
    ),
  }));
}

/** Each item is still to be checked. A group that cannot be read gives one undefined. */
export function* unpack(groups: readonly unknown[]): Generator<object | undefined> {
  for (const packed of groups) {
    if (!group.allows(packed)) {
      yield undefined;
      continue;
    }
    const columns = Object.entries(packed.each);
    let at = 0;
    for (const [index, step] of packed.at.entries()) {
      at += step;
      yield { ...packed.same, ...Object.fromEntries(columns.map(([field, all]) => [field, all[index]])), at };
    }
  }
}
