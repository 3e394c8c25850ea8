const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Each file in test/device stands in for the native package that it is named after, with + for /.
// Listing them in Jest's configuration would empty its cache whenever one is added.
const folder = join(__dirname, '../device');
const fakes = new Map(
  readdirSync(folder).map((file) => [parse(file).name.replace('+', '/'), join(folder, file)]),
);

module.exports = (request, options) => fakes.get(request) ?? resolveForReanimated(request, options);
