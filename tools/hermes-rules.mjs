import { createRequire } from 'node:module';

const { globals, arrayMethods, intl } = createRequire(import.meta.url)('./hermes-lacks.json');
const message = 'Hermes lacks it, so it would pass every test on Node and fail on a phone.';

export const missingGlobals = globals.map((name) => ({ name, message }));

// PluralRules has a polyfill, which throws for a language with a region. i18next copes with that.
export const missingProperties = [
  ...globals.map((property) => ({ object: 'globalThis', property, message })),
  ...arrayMethods.map((property) => ({ property, message })),
  ...intl.map((property) => ({ object: 'Intl', property, message })),
];
