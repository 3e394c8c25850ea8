const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Chevrotain's ES module wrapper relies on Node's way of importing CommonJS, which Metro does not share.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'chevrotain' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = config;
