import { createInterface } from 'node:readline';
import { CONSOLE_HELP, runConsoleLine } from './cli-console';
import { parseCommandLine } from './cli-options';
import { startSimulator, type Simulator } from './listeners';
import { enliven } from './sites/life';

function welcome({ router, host, ports, login }: Simulator): string {
  const { machine } = router;
  const hasCertificate = router.rows('/certificate').length > 0;
  const ways = [
    machine.atLeast(7, 9) && `${ports.http} with HTTPS off`,
    hasCertificate &&
      machine.atLeast(7, 1) &&
      `${ports.https} with HTTPS on, and "Accept self-signed certificate"`,
    `${ports.api} with Binary API${hasCertificate ? `, or ${ports.apiTls} with Binary API over TLS` : ''}`,
  ];
  return `RouterOS ${machine.version} simulator is ready. In the app, add a router with:

  Host      ${host}
  Port      ${ways.filter(Boolean).join(`\n${' '.repeat(12)}`)}
  Username  ${login.username}
  Password  ${login.password}

Customers log in at http://${host}:${ports.hotspot}/login

${CONSOLE_HELP}`;
}

async function main(): Promise<void> {
  const options = parseCommandLine(process.argv.slice(2));
  if (typeof options === 'string') return console.log(options);
  const simulator = await startSimulator(options);
  const { router } = simulator;
  if (!router.onTimePassed) enliven(router);
  setInterval(() => router.catchUp(), 1000);
  console.log(welcome(simulator));
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() === 'quit') process.exit(0);
    console.log(runConsoleLine(simulator, line));
  });
}

main().catch((error: Error & { code?: string; port?: number }) => {
  const busy = `Port ${error.port} is already in use. Stop what is using it, or pick free ports with --port 0.`;
  console.error(error.code === 'EADDRINUSE' ? busy : `${error.message}\nSee: npm run simulator -- --help`);
  process.exit(1);
});
