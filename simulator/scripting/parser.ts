import { Buffer } from 'buffer';
import { EmbeddedActionsParser, type IToken } from 'chevrotain';

import { fromBytes } from '../core/text';
import { readMenuCommand } from './menu-syntax';
import {
  outsideSubset,
  ScriptSyntaxError,
  type Call,
  type Expression,
  type MenuCommand,
  type Named,
  type Statement,
} from './syntax';
import { tokenize, tokens } from './tokens';

const escapes: Record<string, string | undefined> = { n: '\n', r: '\r', t: '\t', _: ' ' };

function unquote(image: string): string {
  return image
    .slice(1, -1)
    .replace(/((?:\\[0-9A-F]{2})+)|\\(.)/g, (_, bytes: string | undefined, mark: string) =>
      bytes ? fromBytes(Buffer.from(bytes.replaceAll('\\', ''), 'hex')) : (escapes[mark] ?? mark),
    );
}

const CHAINABLE = ['.', '+', '&&', '||', ','];

function operation(operators: IToken[], operands: Expression[]): Expression {
  const [first, ...others] = operators;
  if (!first) return { kind: 'operation', operator: '', operands, at: 0 };
  const mixed = others.find(({ image }) => image !== first.image || !CHAINABLE.includes(image));
  if (mixed)
    throw new ScriptSyntaxError(
      outsideSubset('two operations in one pair of parentheses'),
      mixed.startOffset,
    );
  return { kind: 'operation', operator: first.image, operands, at: first.startOffset };
}

class ScriptParser extends EmbeddedActionsParser {
  constructor() {
    super(Object.values(tokens), { maxLookahead: 1, skipValidations: true });
    this.performSelfAnalysis();
  }

  statements = this.RULE('statements', (): Statement[] => {
    const list: Statement[] = [];
    this.OPTION(() => list.push(this.SUBRULE(this.statement)));
    this.MANY(() => {
      this.CONSUME(tokens.separator);
      this.OPTION1(() => list.push(this.SUBRULE1(this.statement)));
    });
    return list;
  });

  private block = this.RULE('block', (): Statement[] => {
    this.CONSUME(tokens.openBrace);
    const body = this.SUBRULE(this.statements);
    this.CONSUME(tokens.closeBrace);
    return body;
  });

  private statement = this.RULE('statement', (): Statement =>
    this.OR<Statement>([
      { ALT: () => this.SUBRULE(this.command) },
      { ALT: () => this.SUBRULE(this.attempt) },
      { ALT: () => this.SUBRULE(this.declaration) },
      { ALT: () => this.SUBRULE(this.assignment) },
      { ALT: () => this.SUBRULE(this.choice) },
      { ALT: () => this.SUBRULE(this.loop) },
      { ALT: () => ({ kind: 'do', body: this.SUBRULE(this.block) }) },
    ]),
  );

  private declaration = this.RULE('declaration', (): Statement => {
    const at = this.CONSUME(tokens.local).startOffset;
    const name = this.OR([
      { ALT: () => this.CONSUME(tokens.bare).image },
      { ALT: () => unquote(this.CONSUME(tokens.text).image) },
    ]);
    return { kind: 'local', name, value: this.OPTION(() => this.SUBRULE(this.value)), at };
  });

  private assignment = this.RULE('assignment', (): Statement => {
    const at = this.CONSUME(tokens.set).startOffset;
    return { kind: 'set', name: this.CONSUME(tokens.bare).image, value: this.SUBRULE(this.value), at };
  });

  private choice = this.RULE('choice', (): Statement => {
    this.CONSUME(tokens.if);
    const condition = this.SUBRULE(this.value);
    this.CONSUME(tokens.thenBlock);
    const then = this.SUBRULE(this.block);
    const otherwise = this.OPTION(() => {
      this.CONSUME(tokens.elseBlock);
      return this.SUBRULE1(this.block);
    });
    return { kind: 'if', condition, then, otherwise: otherwise ?? [] };
  });

  private loop = this.RULE('loop', (): Statement => {
    this.CONSUME(tokens.foreach);
    const name = this.CONSUME(tokens.bare).image;
    this.CONSUME(tokens.in);
    const list = this.SUBRULE(this.value);
    this.CONSUME(tokens.thenBlock);
    return { kind: 'foreach', name, list, body: this.SUBRULE(this.block) };
  });

  private attempt = this.RULE('attempt', (): Statement => {
    this.CONSUME(tokens.do);
    const body = this.SUBRULE(this.block);
    const onError = this.OPTION(() => {
      this.CONSUME(tokens.errorBlock);
      return this.SUBRULE1(this.block);
    });
    return { kind: 'do', body, onError };
  });

  private command = this.RULE('command', (): Call | MenuCommand => {
    const head = this.OR([
      { ALT: () => this.CONSUME(tokens.path) },
      { ALT: () => this.CONSUME(tokens.call) },
      { ALT: () => this.CONSUME(tokens.bare) },
    ]);
    const parts: (Named | Expression)[] = [];
    const alternatives = [{ ALT: () => this.SUBRULE(this.named) }, { ALT: () => this.SUBRULE(this.value) }];
    this.MANY(() => parts.push(this.OR1<Named | Expression>(alternatives)));
    return this.ACTION(() => {
      const at = head.startOffset;
      if (head.tokenType !== tokens.call) return readMenuCommand(head.image, parts, at);
      const operands = parts.filter((part) => part.kind !== 'named');
      if (operands.length < parts.length) throw new ScriptSyntaxError(outsideSubset(head.image), at);
      return { kind: 'call', name: head.image.slice(1), operands, at };
    });
  });

  private named = this.RULE('named', (): Named => {
    const { image } = this.CONSUME(tokens.named);
    return {
      kind: 'named',
      name: image.slice(0, -1),
      operator: image.slice(-1),
      value: this.SUBRULE(this.value),
    };
  });

  private valueAlternatives: { ALT: () => Expression }[] = [
    { ALT: () => ({ kind: 'text', text: unquote(this.CONSUME(tokens.text).image) }) },
    { ALT: () => ({ kind: 'variable', name: this.CONSUME(tokens.variable).image.replace(/[$"]/g, '') }) },
    {
      ALT: () => {
        const { image, startOffset } = this.CONSUME(tokens.bare);
        return { kind: 'bare', text: image, at: startOffset };
      },
    },
    {
      ALT: () => {
        this.CONSUME(tokens.openBracket);
        const command = this.SUBRULE(this.command);
        this.CONSUME(tokens.closeBracket);
        return command;
      },
    },
    {
      ALT: () => {
        this.CONSUME(tokens.openParen);
        const inner = this.SUBRULE(this.expression);
        this.CONSUME(tokens.closeParen);
        return inner;
      },
    },
  ];

  private value = this.RULE('value', (): Expression => this.OR(this.valueAlternatives));

  private expression = this.RULE('expression', (): Expression =>
    this.OR<Expression>([
      {
        ALT: () => {
          this.CONSUME(tokens.not);
          return { kind: 'not', operand: this.SUBRULE(this.value) };
        },
      },
      {
        ALT: () => {
          const operators: IToken[] = [];
          const operands = [this.SUBRULE1(this.value)];
          this.MANY(() => {
            operators.push(this.CONSUME(tokens.operator));
            operands.push(this.SUBRULE2(this.value));
          });
          return this.ACTION(() => operation(operators, operands));
        },
      },
    ]),
  );
}

const parser = new ScriptParser();

export function parse(source: string): Statement[] {
  parser.input = tokenize(source);
  const statements = parser.statements();
  const [error] = parser.errors;
  if (!error) return statements;
  const at = error.token.startOffset;
  throw new ScriptSyntaxError('syntax error', at >= 0 ? at : source.length);
}
