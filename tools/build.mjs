import { buildCommand } from './command-build.mjs';
import { installDependencies } from './dependencies.mjs';
import { buildWeb } from './web-build.mjs';

await installDependencies();
await buildCommand();
buildWeb();
