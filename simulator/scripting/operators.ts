import { ScriptError } from './host';
import { OutsideSubset } from './syntax';
import { isEmpty, secondsOf, toText, typeOf, type Value } from './values';

const typeName = (value: Value): string => (typeof value === 'string' ? 'string' : typeOf(value));

export function asBoolean(value: Value): boolean {
  if (typeof value !== 'boolean') throw new ScriptError('conditional is not boolean');
  return value;
}

/** An empty value counts as 0, which is how a damaged stamp becomes a date long past. */
export function asNumber(value: Value): bigint {
  if (isEmpty(value)) return 0n;
  if (typeof value !== 'bigint') throw new OutsideSubset(`arithmetic on a ${typeName(value)}`);
  return value;
}

function arithmetic(compute: (left: bigint, right: bigint) => bigint) {
  return (left: Value, right: Value): Value => {
    const result = compute(asNumber(left), asNumber(right));
    if (result < 0n || result >= 0x8000000000000000n)
      throw new OutsideSubset('a negative or overflowing number');
    return result;
  };
}

function divisor(value: bigint): bigint {
  if (value === 0n) throw new ScriptError('divide by zero');
  return value;
}

function ordering(word: string, holds: (difference: number) => boolean) {
  return (left: Value, right: Value): Value => {
    const [leftTime, rightTime] = [secondsOf(left), secondsOf(right)];
    if (leftTime !== undefined && rightTime !== undefined) return holds(leftTime - rightTime);
    if (typeof left === 'string' && typeof right === 'string') {
      throw new ScriptError(`cannot compare if string is ${word} string`);
    }
    return holds(Number(asNumber(left) - asNumber(right)));
  };
}

function equals(left: Value, right: Value): boolean {
  if (!isEmpty(left) && !isEmpty(right) && typeOf(left) !== typeOf(right)) {
    throw new OutsideSubset(`comparing a ${typeName(left)} with a ${typeName(right)}`);
  }
  return toText(left) === toText(right);
}

export function readPattern(value: Value): RegExp {
  const pattern = toText(value);
  const outsideClasses = pattern.replace(/\[[^\]\\]+\]/g, 'x');
  if (/[\\{}]|\(\?/.test(outsideClasses)) throw new OutsideSubset(`the pattern ${pattern}`);
  try {
    return new RegExp(pattern, 's');
  } catch {
    throw new ScriptError('invalid regular expression');
  }
}

function join(left: Value, right: Value): Value {
  if (Array.isArray(left) || Array.isArray(right)) throw new OutsideSubset('joining an array to text');
  return toText(left) + toText(right);
}

function element(list: Value, index: Value): Value {
  if (!Array.isArray(list)) throw new OutsideSubset(`-> on a ${typeName(list)}`);
  return list[Number(asNumber(index))];
}

/** Both sides are already evaluated: RouterOS has no short circuit. */
export const operators: Record<string, (left: Value, right: Value) => Value> = {
  '+': arithmetic((left, right) => left + right),
  '-': arithmetic((left, right) => left - right),
  '*': arithmetic((left, right) => left * right),
  '/': arithmetic((left, right) => left / divisor(right)),
  '%': arithmetic((left, right) => left % divisor(right)),
  '<': ordering('less than', (difference) => difference < 0),
  '>': ordering('more than', (difference) => difference > 0),
  '<=': ordering('less than or equal to', (difference) => difference <= 0),
  '>=': ordering('more than or equal to', (difference) => difference >= 0),
  '=': equals,
  '!=': (left, right) => !equals(left, right),
  '~': (left, right) => readPattern(right).test(toText(left)),
  '&&': (left, right) => [left, right].map(asBoolean).every(Boolean),
  '||': (left, right) => [left, right].map(asBoolean).some(Boolean),
  '.': join,
  ',': (left, right) => ([] as Value[]).concat(left, right),
  '->': element,
};
