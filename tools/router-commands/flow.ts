import ts from 'typescript';

export function walk(node: ts.Node, visit: (node: ts.Node) => void): void {
  visit(node);
  node.forEachChild((child) => walk(child, visit));
}

const nameOf = ({ name }: { name?: ts.Node }): string | undefined =>
  name && (ts.isIdentifier(name) || ts.isStringLiteralLike(name)) ? name.text : undefined;

/** The path, if the node is a call of `defineMenu`. */
export const menuPathOf = (node: ts.Node): ts.Node | undefined =>
  ts.isCallExpression(node) && node.expression.getText() === 'defineMenu' ? node.arguments[0] : undefined;

function resultsOf({ body }: ts.FunctionLikeDeclaration): ts.Node[] {
  if (!body || !ts.isBlock(body)) return body ? [body] : [];
  const results: ts.Node[] = [];
  const visit = (node: ts.Node): void => {
    if (ts.isReturnStatement(node) && node.expression) results.push(node.expression);
    if (!ts.isFunctionLike(node)) node.forEachChild(visit);
  };
  visit(body);
  return results;
}

const isFunction = (node: ts.Node): node is ts.FunctionLikeDeclaration =>
  ts.isFunctionLike(node) && 'body' in node;

/** Follows an expression back to the literals that it may come from, through variables, calls and imports. */
export class Flow {
  private readonly calls = new Map<ts.Node, ts.CallExpression[]>();
  /** The properties that an object gains after it is made, as in `args.name = name`. */
  private readonly gained = new Map<ts.Node, string[]>();
  private readonly following = new Set<ts.Node>();

  constructor(
    private readonly checker: ts.TypeChecker,
    files: readonly ts.SourceFile[],
  ) {
    const note = <Value>(map: Map<ts.Node, Value[]>, keys: ts.Node[], value: Value): void =>
      keys.forEach((key) => map.set(key, [...(map.get(key) ?? []), value]));
    const visit = (node: ts.Node): void => {
      if (ts.isCallExpression(node) && ts.isIdentifier(node.expression))
        note(this.calls, this.origins(node.expression).filter(isFunction), node);
      if (!ts.isBinaryExpression(node) || node.operatorToken.kind !== ts.SyntaxKind.EqualsToken) return;
      const { left } = node;
      if (!ts.isPropertyAccessExpression(left) && !ts.isElementAccessExpression(left)) return;
      const names = ts.isPropertyAccessExpression(left)
        ? [left.name.text]
        : this.texts(left.argumentExpression);
      for (const name of names) note(this.gained, this.origins(left.expression), name);
    };
    for (const file of files) walk(file, visit);
  }

  texts(node: ts.Node | undefined): string[] {
    return [
      ...new Set(this.origins(node).flatMap((each) => (ts.isStringLiteralLike(each) ? [each.text] : []))),
    ];
  }

  keys(node: ts.Node | undefined): string[] {
    return this.guarded(node && this.origins(node), (object) => {
      if (!ts.isObjectLiteralExpression(object)) return [];
      const own = object.properties.flatMap((property) => {
        if (ts.isSpreadAssignment(property)) return this.keys(property.expression);
        return ts.isComputedPropertyName(property.name)
          ? this.texts(property.name.expression)
          : (nameOf(property) ?? []);
      });
      return [...own, ...(this.gained.get(object) ?? [])];
    });
  }

  /** The expressions that one property may hold, or with no name any property or element. */
  property(node: ts.Node | undefined, name?: string): ts.Node[] {
    return this.guarded(this.origins(node), (object): ts.Node[] => {
      const path = menuPathOf(object);
      if (path) return name === 'path' ? [path] : [];
      if (ts.isArrayLiteralExpression(object) && name === undefined) return [...object.elements];
      if (!ts.isObjectLiteralExpression(object)) return [];
      return object.properties.flatMap((property) => {
        if (ts.isSpreadAssignment(property)) return this.property(property.expression, name);
        if (name !== undefined && nameOf(property) !== name) return [];
        return ts.isPropertyAssignment(property) ? [property.initializer] : [property];
      });
    });
  }

  origins(node: ts.Node | undefined): ts.Node[] {
    const sources = node && this.sourcesOf(node);
    if (!node || !sources) return node ? [node] : [];
    return this.guarded(sources, (source) => this.origins(source));
  }

  /** Recursive code leads back to where it started. */
  private guarded<Found>(nodes: ts.Node[] | undefined, follow: (node: ts.Node) => Found[]): Found[] {
    return [...new Set(nodes)].flatMap((node) => {
      if (this.following.has(node)) return [];
      this.following.add(node);
      const found = follow(node);
      this.following.delete(node);
      return found;
    });
  }

  /** One step back. Undefined for a node that is its own origin. */
  private sourcesOf(node: ts.Node): ts.Node[] | undefined {
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isSatisfiesExpression(node))
      return [node.expression];
    if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
    if (ts.isBinaryExpression(node)) {
      const operator = node.operatorToken.getText();
      return operator === '&&'
        ? [node.right]
        : /^(\?\?|\|\|)$/.test(operator)
          ? [node.left, node.right]
          : undefined;
    }
    if (ts.isIdentifier(node)) return this.declarationsOf(this.checker.getSymbolAtLocation(node));
    if (ts.isShorthandPropertyAssignment(node))
      return this.declarationsOf(this.checker.getShorthandAssignmentValueSymbol(node));
    if (ts.isVariableDeclaration(node)) {
      const loop = node.parent.parent;
      return ts.isForOfStatement(loop)
        ? this.property(loop.expression)
        : node.initializer
          ? [node.initializer]
          : [];
    }
    if (ts.isBindingElement(node))
      return this.property(node.parent.parent, nameOf({ name: node.propertyName ?? node.name }));
    if (ts.isParameter(node)) {
      const place = node.parent.parameters.indexOf(node);
      return (this.calls.get(node.parent) ?? []).flatMap((call) => call.arguments[place] ?? []);
    }
    if (ts.isPropertyAccessExpression(node)) return this.property(node.expression, node.name.text);
    if (ts.isElementAccessExpression(node)) return this.property(node.expression);
    if (ts.isCallExpression(node) && !menuPathOf(node))
      return this.origins(node.expression).filter(isFunction).flatMap(resultsOf);
    return undefined;
  }

  private declarationsOf(symbol: ts.Symbol | undefined): ts.Node[] {
    const target =
      symbol && symbol.flags & ts.SymbolFlags.Alias ? this.checker.getAliasedSymbol(symbol) : symbol;
    return target?.valueDeclaration ? [target.valueDeclaration] : [];
  }
}
