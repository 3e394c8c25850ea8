import { parseArgs } from 'node:util';

/** Fixed, because a browser keeps its storage by address and port. */
const defaultPort = 8747;

export const usage = `Usage: hotspot-monitor [options]

Runs Mikrotik Hotspot Monitor in this computer's browser.

Options:
  --port N       Listen on this port (default ${defaultPort}; 0 picks a free one).
                 The browser keeps your routers and batches for each port apart.
  --no-open      Print the address without opening the browser.
  -h, --help     Show this help.
  -v, --version  Show the version.`;

interface Options {
  port: number;
  open: boolean;
  help: boolean;
  version: boolean;
}

export function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: String(defaultPort) },
      'no-open': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
      version: { type: 'boolean', short: 'v', default: false },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) {
    throw new Error(`--port needs a number from 0 to 65535, not "${values.port}".`);
  }
  return { port: Number(values.port), open: !values['no-open'], help: values.help, version: values.version };
}
