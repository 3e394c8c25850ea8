import { buildCommand } from './command-build.mjs';
import { installDependencies } from './dependencies.mjs';
import { buildWeb } from './web-build.mjs';

await installDependencies();
await buildCommand();
if (!process.argv.some((flag) => ['--help', '-h', '--version', '-v'].includes(flag))) buildWeb();
await import('../dist/hotspot-monitor.mjs');
