import { mapInSlices } from '@/lib/in-slices';
import type { Command, Row, Run, RunOptions } from '../command';
import { failedWith, malformedReply } from '../failure';

/** The part of an arktype object type that a menu needs. Its keys are the fields to ask for. */
interface RowShape<Raw> {
  infer: Raw;
  props: readonly { key: PropertyKey }[];
  allows(row: unknown): boolean;
}

export interface Menu<Item> {
  path: string;
  /** What a read asks for. */
  fields: readonly string[];
  list(run: Run, where?: Command['where'], options?: RunOptions): Promise<Item[]>;
  /** Undefined once the row is gone. */
  get(run: Run, id: string): Promise<Item | undefined>;
  /** For a menu without rows, such as the clock. */
  only(run: Run): Promise<Item>;
  parse(row: Row): Item;
  /** False for a row that `list` leaves out. */
  isListed(item: Item): boolean;
  /** Resolves with the new row's id. */
  add(run: Run, args: Record<string, string>): Promise<string>;
  set(run: Run, id: string, args: Record<string, string>): Promise<void>;
  /** A row that is already gone counts as removed. */
  remove(run: Run, id: string): Promise<void>;
}

/** Leaves out a stray row that nothing identifies. A reply made only of those is no list of this menu. */
export function identified(rows: readonly Row[]): (Row & { '.id': string })[] {
  const known = rows.filter((row): row is Row & { '.id': string } => row['.id'] !== undefined);
  if (known.length === 0 && rows.length > 0) throw malformedReply();
  return known;
}

/** Shapes require only what identifies a row, so that one odd value never hides a whole list. */
export function defineMenu<Raw, Item>(
  path: string,
  shape: RowShape<Raw>,
  read: (row: Raw) => Item,
  isListed: (item: Item) => boolean = () => true,
): Menu<Item> {
  const fields = shape.props.map(({ key }) => String(key));

  const parse = (row: Row | undefined): Item => {
    if (!shape.allows(row)) throw malformedReply();
    return read(row as Raw);
  };
  const print = (run: Run, where?: Command['where'], options?: RunOptions): Promise<Row[]> =>
    run({ menu: path, verb: 'print', fields, where }, options);

  return {
    path,
    fields,
    parse,
    isListed,
    async list(run, where, options) {
      const rows = await print(run, where, options);
      const items = await mapInSlices<Row, Item>(fields.includes('.id') ? identified(rows) : rows, parse);
      return items.filter(isListed);
    },
    get: async (run, id) => (await print(run, { '.id': id })).map(parse)[0],
    // A record that has none of the wanted fields arrives over REST as no row at all.
    only: async (run) => parse((await print(run))[0] ?? {}),
    async add(run, args) {
      const [reply] = await run({ menu: path, verb: 'add', args });
      if (reply?.ret === undefined) throw malformedReply();
      return reply.ret;
    },
    async set(run, id, args) {
      if (Object.keys(args).length > 0) await run({ menu: path, verb: 'set', ids: [id], args });
    },
    async remove(run, id) {
      try {
        await run({ menu: path, verb: 'remove', ids: [id] });
      } catch (error) {
        if (!failedWith(error, 'not-found')) throw error;
      }
    },
  };
}

/** For what a router or an account may lack: resolves with undefined when the router says no. */
export async function ifAvailable<Result>(request: Promise<Result>): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (failedWith(error, 'unsupported', 'refused', 'forbidden', 'not-found')) return undefined;
    throw error;
  }
}
