const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Chevrotain's ES module wrapper relies on Node's way of importing CommonJS, which Metro does not share.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'chevrotain' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

// A module runs when it is first used, not when its screen's file loads. That spreads the work of opening a screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
