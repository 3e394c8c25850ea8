import { createToken, Lexer, type IToken, type TokenType } from 'chevrotain';

import { ScriptSyntaxError } from './syntax';

const token = (name: string, pattern: RegExp | string): TokenType => createToken({ name, pattern });
const keyword = (name: string): TokenType => token(name, new RegExp(`:${name}(?![a-z])`));

// The first pattern that matches wins.
export const tokens = {
  space: createToken({ name: 'space', pattern: /[ \t]+|#[ -~]*/, group: Lexer.SKIPPED }),
  separator: token('separator', /[;\r\n]/),
  text: token('text', /"(?:[ !#%-[\]-~]|\\(?:[0-9A-F]{2}|["\\$nrt_?]))*"/),
  variable: token('variable', /\$(?:[A-Za-z0-9]+|"[a-z-]+")/),
  local: keyword('local'),
  set: keyword('set'),
  if: keyword('if'),
  foreach: keyword('foreach'),
  do: keyword('do'),
  call: token('call', /:[a-z]+/),
  path: token('path', /(?:\/[a-z][a-z0-9-]*)+/),
  thenBlock: token('thenBlock', /do=(?=\{)/),
  elseBlock: token('elseBlock', /else=(?=\{)/),
  errorBlock: token('errorBlock', /on-error=(?=\{)/),
  in: token('in', /in=(?! )/),
  named: token('named', /[a-z][a-z0-9-]*(?:\.[a-z][a-z0-9-]*)?[=~](?! )/),
  operator: token('operator', /->|,|(?:&&|\|\||[<>!]=|[-+*/%.~=<>])(?= )/),
  not: token('not', '!'),
  bare: token('bare', /[A-Za-z0-9*][A-Za-z0-9_.:,/-]*/),
  openBrace: token('openBrace', '{'),
  closeBrace: token('closeBrace', '}'),
  openBracket: token('openBracket', '['),
  closeBracket: token('closeBracket', ']'),
  openParen: token('openParen', '('),
  closeParen: token('closeParen', ')'),
};

const MAX_NESTING = 100;
const nesting: Record<string, number | undefined> = { '{': 1, '[': 1, '(': 1, '}': -1, ']': -1, ')': -1 };

const lexer = new Lexer(Object.values(tokens), { positionTracking: 'onlyOffset', recoveryEnabled: false });

export function tokenize(source: string): IToken[] {
  const result = lexer.tokenize(source);
  if (result.errors[0]) throw new ScriptSyntaxError('syntax error', result.errors[0].offset);

  let depth = 0;
  for (const { image, startOffset, tokenType } of result.tokens) {
    if (image.length === 1) depth += nesting[image] ?? 0;
    if (depth > MAX_NESTING) throw new ScriptSyntaxError('syntax error: nested too deeply', startOffset);
    // Unspaced, a router reads `10/ 2` or `1. 2` as the start of an address.
    const needsSpace = tokenType === tokens.operator && image !== '->' && image !== ',';
    if (needsSpace && source[startOffset - 1] !== ' ')
      throw new ScriptSyntaxError('syntax error', startOffset);
  }
  return result.tokens;
}
