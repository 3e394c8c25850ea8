/** Each layer of src/ may import only those after it. */
const layers = ['app', 'features', 'connection', 'ui', 'hotspot', 'routeros', 'storage', 'platform', 'lib'];

const nodeSide = '^simulator/(cli|listeners/)';
const packages = (names) => `(^|/)node_modules/(${names.join('|')})/`;

const testTools = packages([
  '@?jest[^/]*',
  '@swc',
  '@testing-library',
  'axe-core',
  'esbuild',
  'fake-indexeddb',
  'fast-check',
  'jsqr',
  'playwright-core',
  'pngjs',
  'sql\\.js',
  'test-renderer',
  'typescript',
]);

const rules = [
  ...layers.slice(1).map((layer, above) => ({
    name: `${layer}-imports-downwards`,
    from: { path: `^src/${layer}/` },
    to: { path: `^src/(${layers.slice(0, above + 1).join('|')})/` },
  })),
  {
    name: 'logic-has-no-react',
    from: { path: '^src/(hotspot|routeros|storage|lib)/' },
    to: {
      path: packages(['react', 'react-[^/]+', '@tanstack/react-query', 'expo-router', 'tinybase/ui-react']),
    },
  },
  {
    name: 'screens-use-no-transport',
    from: { path: '^src/(app|features|connection|ui)/' },
    to: { path: ['^src/routeros/(rest|api)/', '^src/platform/(socket|http)/', packages(['axios'])] },
  },
  {
    name: 'lists-are-long-lists',
    comment: 'Hidden in a browser, a bare FlashList mounts every row.',
    from: { path: '^src/', pathNot: '^src/ui/lists/long-list' },
    to: { path: packages(['@shopify/flash-list']) },
  },
  {
    name: 'toasts-keep-reading-order',
    comment: 'Screens call `showToast`, which keeps an Arabic sentence in order.',
    from: { path: '^src/(features|connection)/' },
    to: { path: '^src/platform/toast/' },
  },
  {
    name: 'simulator-stands-alone',
    comment: 'A simulator that shared code with the app would share its mistakes.',
    from: { path: '^simulator/' },
    to: { path: '^(src|desktop)/' },
  },
  {
    name: 'simulator-loads-late',
    from: { path: '^src/' },
    to: { path: '^simulator/', dependencyTypesNot: ['dynamic-import', 'type-only', 'type-import'] },
  },
  {
    name: 'phone-has-no-node',
    comment: "The simulator's core runs on the phone too, as the demo.",
    from: { path: '^(src|simulator)/', pathNot: nodeSide },
    // On a phone, `buffer` is the npm package.
    to: { dependencyTypes: ['core'], pathNot: '^buffer$' },
  },
  {
    name: 'app-uses-no-node-side',
    from: { path: '^(src|simulator)/', pathNot: nodeSide },
    to: { path: [nodeSide, '^(desktop|tools|bench)/'] },
  },
  {
    name: 'product-uses-no-test-code',
    comment: 'The benchmark is no part of the product, and drives the browser as the tests do.',
    from: { pathNot: '^bench/' },
    to: { path: ['^test/', testTools] },
  },
  { name: 'no-cycles', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
  {
    name: 'no-folder-cycles',
    comment: 'Folders import each other in one direction.',
    scope: 'folder',
    from: { path: '^src/(hotspot|features|routeros)/' },
    to: { circular: true },
  },
  {
    name: 'shared-files-come-first',
    comment: 'The files at the top of a layer are what its folders share.',
    from: { path: '^src/(hotspot|routeros)/[^/]+$' },
    to: { path: '^src/$1/[^/]+/', pathNot: '^src/routeros/values/' },
  },
  { name: 'no-undeclared', from: {}, to: { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] } },
  { name: 'no-unresolved', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: ['node_modules', '^test/'] },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
