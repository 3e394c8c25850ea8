import { builtins, type Environment } from './builtins';
import { ScriptError } from './host';
import { runMenuCommand } from './menu-command';
import { asBoolean, operators } from './operators';
import { OutsideSubset, type Expression, type MenuCommand, type Statement } from './syntax';
import { fromSpelling, type Value } from './values';

/** A run-time error, with the command that the router names beside it. */
export class CommandError extends ScriptError {
  constructor(
    message: string,
    readonly command: MenuCommand,
  ) {
    super(message);
  }
}

export class Interpreter {
  /** Outermost first. */
  private readonly scopes: Map<string, Value>[] = [];

  constructor(private readonly environment: Environment) {}

  block(statements: Statement[], variables: Iterable<[string, Value]> = []): void {
    this.scopes.push(new Map(variables));
    try {
      for (const statement of statements) {
        this.environment.host.beforeStatement?.();
        this.statement(statement);
      }
    } finally {
      this.scopes.pop();
    }
  }

  private scopeOf(name: string): Map<string, Value> | undefined {
    return this.scopes.findLast((scope) => scope.has(name));
  }

  private statement(statement: Statement): void {
    switch (statement.kind) {
      case 'local':
        return void this.scopes
          .at(-1)
          ?.set(statement.name, statement.value && this.evaluate(statement.value));
      case 'set':
        return void this.scopeOf(statement.name)?.set(statement.name, this.evaluate(statement.value));
      case 'if':
        return this.block(
          asBoolean(this.evaluate(statement.condition)) ? statement.then : statement.otherwise,
        );
      case 'foreach': {
        const list = this.evaluate(statement.list);
        if (!Array.isArray(list)) throw new OutsideSubset(':foreach over anything but a list');
        return list.forEach((item) => this.block(statement.body, [[statement.name, item]]));
      }
      case 'do':
        return this.attempt(statement.body, statement.onError);
      default:
        return void this.evaluate(statement);
    }
  }

  private attempt(body: Statement[], onError: Statement[] | undefined): void {
    try {
      this.block(body);
    } catch (error) {
      if (!onError || !(error instanceof ScriptError)) throw error;
      this.block(onError);
    }
  }

  private readonly evaluate = (node: Expression, hidden?: (name: string) => Value): Value => {
    switch (node.kind) {
      case 'text':
        return node.text;
      case 'bare':
        return fromSpelling(node.text) ?? node.text;
      case 'variable': {
        const property = hidden?.(node.name);
        return property === undefined ? this.scopeOf(node.name)?.get(node.name) : property;
      }
      case 'not':
        return !asBoolean(this.evaluate(node.operand, hidden));
      case 'operation': {
        const values = node.operands.map((operand) => this.evaluate(operand, hidden));
        return values.reduce((left, right) => operators[node.operator]?.(left, right));
      }
      case 'call': {
        const values = node.operands.map((operand) => this.evaluate(operand, hidden));
        return builtins.get(node.name)?.run(values, this.environment);
      }
      case 'menu':
        return this.menuCommand(node);
    }
  };

  private menuCommand(command: MenuCommand): Value {
    try {
      return runMenuCommand(command, this.evaluate, this.environment);
    } catch (error) {
      const unplaced = error instanceof ScriptError && !(error instanceof CommandError);
      throw unplaced ? new CommandError(error.message, command) : error;
    }
  }
}
