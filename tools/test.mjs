import { checks, runChecks } from './checks.mjs';
import { installDependencies } from './dependencies.mjs';
import { runJest } from './jest.mjs';
import { installSystemPackages } from './system-packages.mjs';

const quick = process.argv.includes('--quick');
const jestArgs = process.argv.slice(2).filter((arg) => arg !== '--quick');

await installDependencies();
if (!quick) installSystemPackages();

const failedChecks = await runChecks(quick ? ['types', 'imports'] : Object.keys(checks));
const tests = runJest(quick ? [...jestArgs, '--selectProjects', 'logic'] : jestArgs);

const failed = tests.failed + failedChecks.length;
if (failedChecks.length > 0) console.log(`Failed checks: ${failedChecks.join(', ')}`);
console.log(`${tests.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
