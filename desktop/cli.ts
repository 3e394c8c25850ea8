#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import open from 'open';
import { version } from '../package.json';
import { parseOptions, usage } from './options';
import { startServer } from './server';

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) return console.log(usage);
  if (options.version) return console.log(version);

  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const { url } = await startServer({ webRoot, port: options.port });
  console.log(`Hotspot Monitor is running. Open this address, and press Ctrl+C here to stop.\n${url}`);
  if (options.open) {
    await open(url).catch(() => console.error('No browser could be started. Open the address yourself.'));
  }
}

main().catch((error: Error) => {
  console.error(`hotspot-monitor: ${error.message}`);
  process.exitCode = 1;
});
