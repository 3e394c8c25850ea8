const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Chevrotain's ES module wrapper relies on Node's way of importing CommonJS, which Metro does not share.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'chevrotain' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

// Ciphers call across modules in their innermost loops, where finding the module each time makes them four times slower.
const ciphers = join(__dirname, 'node_modules/@noble');
const blockList = Object.fromEntries(
  readdirSync(ciphers, { recursive: true }).map((file) => [join(ciphers, file), true]),
);

// A module runs when it is first used, not when its screen's file loads. That spreads the work of opening a screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
