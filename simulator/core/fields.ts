import type { Field } from './menu';
import { SERVERS } from './paths';
import { formatDuration, parseDuration, parseUnits } from './time';
import { Trap } from './trap';

export const invalid = (name: string): Trap => new Trap(`invalid value for argument ${name}`);

export const text: Field = (value) => value;
export const optionalText: Field = (value) => value || undefined;

export const matching =
  (pattern: RegExp): Field =>
  (value, name) => {
    if (!pattern.test(value)) throw invalid(name);
    return value;
  };

export const requiredText = matching(/./);
export const wholeNumber = matching(/^\d{1,20}$/);

export const oneOf =
  (...choices: string[]): Field =>
  (value, name) => {
    if (!choices.includes(value)) throw new Trap(`input does not match any value of ${name}`);
    return value;
  };

export const listOf =
  (choices: readonly string[]): Field =>
  (value, name, machine) => {
    for (const item of value.split(',').filter(Boolean))
      oneOf(...choices)(item.replace(/^!/, ''), name, machine);
    return value;
  };

export const flag: Field = (value, name, machine) =>
  String(/yes|true/.test(oneOf('yes', 'no', 'true', 'false')(value, name, machine) ?? ''));

export const duration: Field = (value, name, { quirks }) => {
  const lenient = quirks.clockDurations === 'accepted' || value === '0';
  const seconds = lenient ? parseDuration(value) : parseUnits(value);
  if (seconds === undefined) throw new Trap(`invalid time value for argument ${name}`);
  return formatDuration(seconds);
};

/** Also takes one word as it is, such as `none` or `unlimited`. */
export const or =
  (word: string, field: Field): Field =>
  (value, name, machine) =>
    value === word ? value : field(value, name, machine);

/** These values put the field back to unset. */
export const unsetBy =
  (values: readonly string[], field: Field): Field =>
  (value, name, machine) =>
    values.includes(value) ? undefined : field(value, name, machine);

const limit =
  (field: Field): Field =>
  (value, name, machine) => {
    const stored = field(value, name, machine);
    return /^0s?$/.test(stored ?? '') && machine.quirks.zeroLimit === 'absent' ? undefined : stored;
  };

export const timeLimit = limit(duration);
export const byteLimit = limit(wholeNumber);

export const mac = unsetBy(['00:00:00:00:00:00'], (value, name, machine) =>
  matching(/^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/)(value.toUpperCase(), name, machine),
);

export const address = unsetBy(['0.0.0.0'], matching(/^\d+(\.\d+){3}(\/\d+|-\d+(\.\d+){3})?$/));

const RATE = String.raw`\d+[kKMG]?(/\d+[kKMG]?)?`;
const RATE_LIMIT = new RegExp(String.raw`^${RATE}( ${RATE}){0,2}( \d+s?(/\d+s?)?( [1-8]( ${RATE})?)?)?$`);

export const rateLimit: Field = (value, name, machine) => {
  if (value === '' && machine.quirks.emptyRateLimit === 'clears') return undefined;
  const checked = value === '' || machine.quirks.malformedRateLimit === 'refused';
  return checked ? matching(RATE_LIMIT)(value, name, machine) : value;
};

/** A row of another menu: by id, by name, or by the start of one name. */
export const reference =
  (menu: string): Field =>
  (value, name, machine) => {
    const table = machine.table(menu);
    const exact = table.find(value);
    const found = exact ? [exact] : table.all().filter((row) => row.name?.startsWith(value));
    if (found.length > 1)
      throw new Trap(`ambiguous value of ${name}, more than one possible value matches input`);
    if (!found[0]) throw new Trap(`input does not match any value of ${name}`);
    return found[0].name;
  };

export const server = unsetBy(['all'], reference(SERVERS));
export const addressPool = unsetBy(['none'], reference('/ip/pool'));
export const timeout = or('none', duration);

export const texts = (names: string): Record<string, Field> =>
  Object.fromEntries(names.split(' ').map((name) => [name, optionalText]));

export const common = { comment: optionalText, disabled: flag };
