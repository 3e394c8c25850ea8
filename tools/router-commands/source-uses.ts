import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import ts from 'typescript';
import { Flow, menuPathOf, walk } from './flow';
import type { Use } from './lists';
import { terminalUses } from './terminal-uses';

/** It sends any verb to any menu, on behalf of callers that are read one by one. */
const PLUMBING = join('src', 'routeros', 'menus', 'menu.ts');
const MENU_METHODS: Record<string, { verb: string; argsAt?: number } | undefined> = {
  list: { verb: 'print' },
  get: { verb: 'print' },
  only: { verb: 'print' },
  add: { verb: 'add', argsAt: 1 },
  set: { verb: 'set', argsAt: 2 },
  remove: { verb: 'remove' },
};

const filesUnder = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file) && !/\.test\./.test(file))
    .map((file) => join(folder, file));

/** A typed menu, a call of one, a `Command`, or a row of a change. */
function typedUse(flow: Flow, node: ts.Node): Omit<Use, 'where'> | undefined {
  const texts = (of: ts.Node, name: string): string[] =>
    flow.property(of, name).flatMap((each) => flow.texts(each));
  const keys = (name: string): string[] => flow.property(node, name).flatMap((each) => flow.keys(each));
  if (menuPathOf(node)) return { menus: flow.texts(menuPathOf(node)), verbs: ['print'], args: [] };
  if (ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)) {
    const { expression, name } = node.expression;
    const method = Object.hasOwn(MENU_METHODS, name.text) ? MENU_METHODS[name.text] : undefined;
    const args = method?.argsAt ? flow.keys(node.arguments[method.argsAt]) : [];
    return method && { menus: texts(expression, 'path'), verbs: [method.verb], args };
  }
  if (!ts.isObjectLiteralExpression(node)) return undefined;
  const menus = texts(node, 'menu').filter((menu) => /^(\/|$)/.test(menu));
  const verbs = texts(node, 'verb');
  if (verbs.length > 0) return { menus, verbs, args: keys('args') };
  const args = keys('after');
  return { menus, verbs: args.length > 0 ? ['set'] : [], args };
}

/** A template gives one text for each word that a gap may hold. Any other gap stands for a value. */
function textsOf(flow: Flow, node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (!ts.isTemplateExpression(node)) return [];
  const gaps = node.templateSpans.map(({ expression }) =>
    flow.texts(expression).filter((text) => /^[\w/ -]+$/.test(text)),
  );
  return Array.from({ length: Math.max(1, ...gaps.map(({ length }) => length)) }, (_, choice) =>
    node.templateSpans.reduce(
      (text, { literal }, index) =>
        text + (gaps[index]?.[choice] ?? gaps[index]?.[0] ?? '$Gap') + literal.text,
      node.head.text,
    ),
  );
}

/** Reads the app's source for commands: those that it sends, and those in its scripts and its advice. */
export function sourceUses(root: string, menus: ReadonlySet<string>): { typed: Use[]; texts: Use[] } {
  const names = filesUnder(join(root, 'src'), /\.tsx?$/);
  const options = { noLib: true, noResolve: true, types: [], paths: { '@/*': [join(root, 'src/*')] } };
  const program = ts.createProgram(names, {
    ...options,
    jsx: ts.JsxEmit.Preserve,
    module: ts.ModuleKind.Preserve,
  });
  const files = program.getSourceFiles().filter(({ fileName }) => relative(root, fileName) !== PLUMBING);
  const flow = new Flow(program.getTypeChecker(), files);
  const found = { typed: [] as Use[], texts: [] as Use[] };
  for (const file of files) {
    walk(file, (node) => {
      const [use, texts] = [typedUse(flow, node), textsOf(flow, node)];
      if (!use && texts.length === 0) return;
      const where = `${relative(root, file.fileName)}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
      if (use?.menus.length) found.typed.push({ ...use, where });
      found.texts.push(...texts.flatMap((text) => terminalUses(text, where, menus)));
    });
  }
  return found;
}

/** The commands that the manual and the English screens tell operators to type. */
export function manualUses(root: string, menus: ReadonlySet<string>): Use[] {
  const pages = [join(root, 'README.md'), ...filesUnder(join(root, 'docs'), /\.md$/)];
  const screens = filesUnder(join(root, 'src'), /translations.en.[\w-]+\.json$/);
  return [...pages, ...screens].flatMap((file) => {
    const text = readFileSync(file, 'utf8');
    const pieces = text.match(file.endsWith('.md') ? /```[^]*?```|`[^`]+`/g : /"(\\.|[^"])*"/g) ?? [];
    return pieces.flatMap((piece) =>
      terminalUses(piece.replace(/^[`"]+|[`"]+$/g, ''), relative(root, file), menus),
    );
  });
}
