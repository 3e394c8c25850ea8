import { scratchFolder } from '@test/support/scratch-folder';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from './project';

const output = scratchFolder();
const platforms = ['android', 'ios'];

// Hermes's compiler is published for Linux on x86 only.
const compiles = process.platform !== 'linux' || process.arch === 'x64';

beforeAll(() => {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  return expo(['export', ...flags, '--output-dir', output, ...(compiles ? [] : ['--no-bytecode'])]);
}, 720_000);

test.each(platforms)('the %s bundle builds, with the phone’s sockets and without the relay', (platform) => {
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  const bundle = readFileSync(join(output, fileMetadata[platform].bundle));
  expect(bundle.includes('TcpSockets')).toBe(true);
  expect(bundle.includes('relay-token')).toBe(false);
});
