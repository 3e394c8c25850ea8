import { Buffer } from 'buffer';

import { fromBytes, toBytes } from '../core/text';
import { ScriptError, type ScriptHost, type ScriptQuirks } from './host';
import { asNumber } from './operators';
import { OutsideSubset } from './syntax';
import { toText, typeOf, type Value } from './values';

export interface Environment {
  host: ScriptHost;
  quirks: ScriptQuirks;
  output: string[];
}

const isAscii = (text: string): boolean => !/[\u0080-\uffff]/.test(text);

/** Text with one character for each unit that the router counts. */
function toUnits(value: Value, { countsCharacters }: ScriptQuirks): string {
  const text = toText(value);
  return countsCharacters || isAscii(text) ? text : Buffer.from(toBytes(text)).toString('latin1');
}

function fromUnits(units: string, { countsCharacters }: ScriptQuirks): string {
  return countsCharacters || isAscii(units) ? units : fromBytes(Buffer.from(units, 'latin1'));
}

function pick([value, start, end]: Value[], { quirks }: Environment): Value {
  const [from, to] = [Number(asNumber(start)), Number(asNumber(end))];
  if (Array.isArray(value)) return value.slice(from, to);
  if (typeof value !== 'string') throw new OutsideSubset(`:pick on a ${typeOf(value)}`);
  const units = toUnits(value, quirks);
  if (quirks.strictPick && to > units.length) throw new ScriptError('index out of range');
  return fromUnits(units.slice(from, to), quirks);
}

function find([within, wanted]: Value[], { quirks }: Environment): Value {
  const text = toText(wanted);
  const index = Array.isArray(within)
    ? within.findIndex((item) => toText(item) === text)
    : toUnits(within, quirks).indexOf(toUnits(text, quirks));
  return index < 0 ? null : BigInt(index);
}

interface Builtin {
  operands: number;
  run(values: Value[], environment: Environment): Value;
}

export const builtins = new Map<string, Builtin>(
  Object.entries<Builtin>({
    pick: { operands: 3, run: pick },
    find: { operands: 2, run: find },
    len: {
      operands: 1,
      run: ([value], { quirks }) => BigInt((Array.isArray(value) ? value : toUnits(value, quirks)).length),
    },
    typeof: { operands: 1, run: ([value]) => typeOf(value) },
    tostr: { operands: 1, run: ([value]) => toText(value) },
    tonum: {
      operands: 1,
      run: ([value]) => (/^\d{1,18}$/.test(toText(value)) ? BigInt(toText(value)) : null),
    },
    put: { operands: 1, run: ([value], { output }) => void output.push(toText(value)) },
    log: { operands: 2, run: ([level, text], { host }) => void host.log(toText(level), toText(text)) },
    error: {
      operands: 1,
      run: ([message]) => {
        throw new ScriptError(toText(message));
      },
    },
  }),
);
