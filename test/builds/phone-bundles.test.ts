import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@test/support/scratch-folder';
import { expo, root, run } from './project';

const output = scratchFolder();
const platforms = ['android', 'ios'];

// Hermes's compiler is published for Linux on x86 only.
const hermesc = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

/** Unoptimised, which refuses the same code in a sixth of the time. Expo always optimises. */
async function toBytecode(script) {
  const compiler = join(root, 'node_modules/hermes-compiler/hermesc', hermesc);
  await run(compiler, ['-w', '-O0', '-emit-binary', '-out', `${script}.hbc`, script]);
  return `${script}.hbc`;
}

beforeAll(() => {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  return expo(['export', ...flags, '--output-dir', output, '--no-bytecode', '--no-minify']);
}, 720_000);

test.each(platforms)(
  'the %s bundle builds, with the phone’s sockets and without the relay',
  async (platform) => {
    const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
    const script = join(output, fileMetadata[platform].bundle);
    const bundle = readFileSync(hermesc ? await toBytecode(script) : script);
    expect(bundle.includes('TcpSockets')).toBe(true);
    expect(bundle.includes('relay-token')).toBe(false);
  },
);
