import { builtins } from './builtins';
import type { ScriptHost } from './host';
import { LOG_LEVELS } from './menu-syntax';
import {
  outsideSubset,
  ScriptSyntaxError,
  type Call,
  type Expression,
  type MenuCommand,
  type Statement,
} from './syntax';
import { fromSpelling } from './values';

/** Finds what a router would reject before it runs the first line, even in a branch never taken. */
export class Checker {
  private readonly menus = new Map<string, readonly string[] | undefined>();

  constructor(private readonly host: ScriptHost) {}

  block(statements: Statement[], declared: string[]): void {
    const depth = declared.length;
    for (const statement of statements) {
      this.statement(statement, declared);
      if (statement.kind === 'local') declared.push(statement.name);
    }
    declared.length = depth;
  }

  private statement(statement: Statement, declared: string[]): void {
    switch (statement.kind) {
      case 'local':
        return statement.value && this.expression(statement.value);
      case 'set':
        if (!declared.includes(statement.name)) throw new ScriptSyntaxError('syntax error', statement.at);
        return this.expression(statement.value);
      case 'if':
        this.expression(statement.condition);
        this.block(statement.then, declared);
        return this.block(statement.otherwise, declared);
      case 'foreach':
        this.expression(statement.list);
        return this.block(statement.body, [...declared, statement.name]);
      case 'do':
        this.block(statement.body, declared);
        return this.block(statement.onError ?? [], declared);
      default:
        return this.expression(statement);
    }
  }

  private expression(node: Expression, menu = ''): void {
    if (node.kind === 'not') this.operand(node.operand, menu);
    if (node.kind === 'operation') node.operands.forEach((operand) => this.operand(operand, menu));
    if (node.kind === 'call') this.call(node, menu);
    if (node.kind === 'menu') this.menuCommand(node, menu);
  }

  /** In an expression, a word that spells no value would be read as a variable. */
  private operand(node: Expression, menu: string): void {
    if (node.kind === 'bare' && fromSpelling(node.text) === null) {
      throw new ScriptSyntaxError(outsideSubset(`${node.text} without quotes`), node.at);
    }
    this.expression(node, menu);
  }

  private call({ name, operands, at }: Call, menu: string): void {
    const [first] = operands;
    const lacksLevel = name === 'log' && !(first?.kind === 'bare' && LOG_LEVELS.includes(first.text));
    if (builtins.get(name)?.operands !== operands.length || lacksLevel) {
      throw new ScriptSyntaxError(outsideSubset(`:${name}`), at);
    }
    operands.forEach((operand) => this.expression(operand, menu));
  }

  private menuCommand(command: MenuCommand, parentMenu: string): void {
    command.menu ||= parentMenu;
    const { menu, verb, at } = command;
    if (!this.menus.has(menu)) this.menus.set(menu, this.host.properties(menu));
    const properties = this.menus.get(menu);
    if (!properties) throw new ScriptSyntaxError(`bad command name ${menu.split('/').at(-1) || verb}`, at);
    if (command.slashed && this.host.get('/system/resource').version?.startsWith('6.')) {
      throw new ScriptSyntaxError('expected command name', at);
    }
    for (const { name, value } of command.named) {
      if (!properties.includes(name)) throw new ScriptSyntaxError('expected end of command', at);
      if (verb === 'find') this.operand(value, menu);
      else this.expression(value, menu);
    }
    command.operands.forEach((operand) => this.expression(operand, menu));
  }
}
