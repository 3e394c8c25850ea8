import type { Environment } from './builtins';
import { ScriptError, type ScriptRow } from './host';
import { readPattern } from './operators';
import { OutsideSubset, type Expression, type MenuCommand, type Named } from './syntax';
import { propertyReader, toText, typeOf, type Value } from './values';

/** `hidden` answers for the variables that a row's properties hide. */
export type Evaluate = (node: Expression, hidden?: (name: string) => Value) => Value;

function mentions(node: Expression, names: readonly string[]): boolean {
  if (node.kind === 'variable') return names.includes(node.name);
  if (node.kind === 'not') return mentions(node.operand, names);
  return 'operands' in node && node.operands.some((operand) => mentions(operand, names));
}

function matcher({ name, operator }: Named, wanted: Value, loose = false): (row: ScriptRow) => boolean {
  const read = propertyReader(name);
  if (operator === '~') {
    const pattern = readPattern(wanted);
    return (row) => row[name] !== undefined && pattern.test(toText(read(row[name])));
  }
  const [type, text] = [typeOf(wanted), toText(wanted)];
  return (row) => {
    const value = read(row[name]);
    return value !== null && (loose || typeOf(value) === type) && toText(value) === text;
  };
}

function find({ menu, named }: MenuCommand, evaluate: Evaluate, { host, quirks }: Environment): Value {
  const properties = host.properties(menu) ?? [];
  const tests = named.map((condition) => {
    if (!mentions(condition.value, properties)) {
      return matcher(condition, evaluate(condition.value), quirks.looseWhere);
    }
    // Inside `where`, each property of the menu is a variable that hides the script's own.
    return (row: ScriptRow) => {
      const hidden = (name: string): Value =>
        properties.includes(name) ? propertyReader(name)(row[name]) : undefined;
      return matcher(condition, evaluate(condition.value, hidden), quirks.looseWhere)(row);
    };
  });
  const ids: Value[] = [];
  for (const row of host.rows(menu)) {
    if (tests.every((test) => test(row))) ids.push({ type: 'id', text: row['.id'] ?? '' });
  }
  return ids;
}

function idsOf(value: Value): string[] {
  return (Array.isArray(value) ? value : [value]).map((id) => {
    if (typeOf(id) !== 'id') throw new OutsideSubset('a row named by anything but an id from find');
    return toText(id);
  });
}

function get(menu: string, values: Value[], { host, quirks }: Environment): Value {
  const property = toText(values.at(-1));
  const ids = values.length > 1 ? idsOf(values[0]) : [undefined];
  if (ids.length !== 1 && !quirks.lenientGet) {
    throw new ScriptError(ids.length ? 'invalid internal item number' : 'no such item');
  }
  if (ids.length === 0) return null;
  if (!host.properties(menu)?.includes(property)) {
    throw new ScriptError('input does not match any value of value-name');
  }
  return propertyReader(property)(host.get(menu, ids[0])[property]) ?? (quirks.unsetIsEmptyText ? '' : null);
}

export function runMenuCommand(command: MenuCommand, evaluate: Evaluate, environment: Environment): Value {
  const { menu, verb } = command;
  const { host } = environment;
  if (verb === 'find') return find(command, evaluate, environment);

  const operands = command.operands.map((operand) => evaluate(operand));
  if (verb === 'get') return get(menu, operands, environment);

  // An argument keeps its spelling, so `name=007` is a user called 007.
  const values = Object.fromEntries(
    command.named.map(({ name, value }) => [
      name,
      value.kind === 'bare' ? value.text : toText(evaluate(value)),
    ]),
  );
  if (verb === 'add') return { type: 'id', text: host.add(menu, values) };
  if (operands.length === 0) return void host.set(menu, undefined, values);
  for (const id of idsOf(operands[0])) {
    if (verb === 'set') host.set(menu, id, values);
    else host.remove(menu, id);
  }
  return undefined;
}
