import type { Quirks } from '../../core/quirks';
import type { Row } from '../../core/table';

export interface Rendered {
  status: number;
  headers: Row;
  body: string;
}

const TAG = /\$\(([^()]*)\)/;
const TEST = /^(\S+)(?:\s*(==|!=)\s*(["']?)(.*)\3)?$/;

const urlEncoded = (text: string): string => new URLSearchParams({ text }).toString().slice('text='.length);

const htmlEscaped = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

function valueOf(name: string, variables: Row): string | undefined {
  const plain = name.replace(/-esc$/, '');
  const value = Object.hasOwn(variables, plain) ? variables[plain] : undefined;
  return value !== undefined && plain !== name ? urlEncoded(value) : value;
}

interface Branch {
  /** Whether this part of the condition is in force, and whether it or an earlier one was. */
  open: boolean;
  taken: boolean;
  /** Set where the text goes somewhere other than the page. */
  write?: (text: string) => void;
}

/** Fills in a page as the manual's "Hotspot customisation" describes. A value is never read for further tags. */
export function render(template: string, variables: Row, quirks: Quirks): Rendered {
  const result: Rendered = { status: 200, headers: {}, body: '' };
  const branches: Branch[] = [];

  function begin(condition: string): Branch {
    const [, name = '', operator, , wanted = ''] = TEST.exec(condition.trim()) ?? [];
    const reached = branches.every(({ open }) => open);
    if (name === 'http-status') {
      if (reached) result.status = Number(wanted);
      return { open: true, taken: true, write: () => undefined };
    }
    if (name === 'http-header') {
      const write = (text: string): void =>
        void (result.headers[wanted] = (result.headers[wanted] ?? '') + text);
      return { open: true, taken: true, write };
    }
    const value = valueOf(name, variables) ?? '';
    const open = operator ? (value === wanted) === (operator === '==') : value !== '';
    return { open, taken: open };
  }

  function write(text: string): void {
    if (!branches.every(({ open }) => open)) return;
    const elsewhere = branches.findLast((branch) => branch.write)?.write;
    if (elsewhere) elsewhere(text);
    else result.body += text;
  }

  function shown(name: string): string {
    const value = valueOf(name, variables);
    if (value === undefined) return quirks.unknownVariable === 'left' ? `$(${name})` : '';
    return quirks.echoedText === 'escaped' && /^(username|error)$/.test(name) ? htmlEscaped(value) : value;
  }

  template.split(TAG).forEach((piece, index) => {
    if (index % 2 === 0) return write(piece);
    const [, word, condition = ''] = /^(if|elif|else|endif)(?: (.*))?$/.exec(piece) ?? [];
    if (!word) return write(shown(piece));
    if (word === 'if') return void branches.push(begin(condition));
    const last = branches.pop();
    if (!last || word === 'endif') return;
    if (last.taken) branches.push({ open: false, taken: true });
    else branches.push(word === 'else' ? { open: true, taken: true } : begin(condition));
  });
  return result;
}
