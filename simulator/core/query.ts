import { idNumber, type Row, type StoredRow, type Table } from './table';
import { parseUnits } from './time';
import { Trap } from './trap';

type Test = (row: Row) => boolean;

/** True when a field holds one of its listed values, or any of the other tests passes. */
interface Choice {
  values: Map<string, Set<string>>;
  tests: Test[];
}

const choiceOf = (test: Test): Choice => ({ values: new Map(), tests: [test] });

function passes({ values, tests }: Choice, row: Row): boolean {
  for (const [field, wanted] of values) if (wanted.has(row[field] ?? '')) return true;
  return tests.some((test) => test(row));
}

/** Pours the smaller side into the larger, so that a long chain of ORs becomes one set lookup. */
function either(a: Choice, b: Choice): Choice {
  const size = (choice: Choice): number => [...choice.values.values()].reduce((n, set) => n + set.size, 0);
  const [large, small] = size(a) >= size(b) ? [a, b] : [b, a];
  for (const [field, values] of small.values) {
    const merged = large.values.get(field) ?? new Set();
    values.forEach((value) => merged.add(value));
    large.values.set(field, merged);
  }
  large.tests.push(...small.tests);
  return large;
}

function sortable(value: string, idsAsNumbers: boolean): number | string {
  if (/^\*[0-9A-F]+$/i.test(value)) return idsAsNumbers ? idNumber(value) : value;
  return /^\d+$/.test(value) ? Number(value) : (parseUnits(value) ?? value);
}

const FLAGS = new Set(['disabled', 'dynamic', 'default', 'running', 'authorized', 'bypassed', 'blocked']);

function condition(word: string, idsAsNumbers: boolean): Choice {
  const [, operator, field = '', value] = /^([<>=-]?)([^=]*)(?:=([^]*))?$/.exec(word) ?? [];
  if (operator === '-') return choiceOf((row) => row[field] === undefined);
  if (value === undefined) return choiceOf((row) => row[field] !== undefined);
  if (operator === '<' || operator === '>') {
    const limit = sortable(value, idsAsNumbers);
    return choiceOf((row) => {
      if (row[field] === undefined) return false;
      const own = sortable(row[field], idsAsNumbers);
      return operator === '<' ? own < limit : own > limit;
    });
  }
  const wanted = FLAGS.has(field) ? value.replace(/^yes$/, 'true').replace(/^no$/, 'false') : value;
  return { values: new Map([[field, new Set(wanted === '' ? [] : [wanted])]]), tests: [] };
}

export interface Query {
  matches: Test;
  /** The rows that could match: found by index where the query allows, or else all. */
  candidates(table: Table): StoredRow[];
}

/** Evaluates the stack of query words; whatever is left on it must all hold. */
export function compileQuery(words: readonly string[], idsAsNumbers: boolean): Query {
  const stack: Choice[] = [];
  const pop = (): Choice => stack.pop() ?? choiceOf(() => true);
  for (const word of words) {
    if (!word.startsWith('#')) stack.push(condition(word, idsAsNumbers));
    else
      for (const operator of word.slice(1)) {
        const top = pop();
        if (operator === '|') stack.push(either(pop(), top));
        else if (operator === '!') stack.push(choiceOf((row) => !passes(top, row)));
        else if (operator === '&') {
          const under = pop();
          stack.push(choiceOf((row) => passes(under, row) && passes(top, row)));
        } else throw new Trap(`unknown query operation ${operator}`);
      }
  }
  return {
    matches: (row) => stack.every((choice) => passes(choice, row)),
    candidates(table) {
      for (const { values, tests } of stack) {
        const wanted = values.get('.id') ?? values.get(table.key);
        if (!wanted || values.size > 1 || tests.length) continue;
        return [...wanted]
          .flatMap((value) => (values.has('.id') ? (table.get(value) ?? []) : table.named(value)))
          .sort((a, b) => idNumber(a['.id']) - idNumber(b['.id']));
      }
      return table.all();
    },
  };
}
