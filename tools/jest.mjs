import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from './project.mjs';
import { toolEnvironment } from './tool-environment.mjs';

/** Three keep two cores busy, since many tests wait for a poll. One that renders screens can take over a gigabyte. */
const workers = Math.min(Math.max(availableParallelism(), 3), 6);

/** Counts the tests that passed and failed. A file that could not run, or a crash of Jest, is one failure. */
export function runJest(args) {
  const folder = mkdtempSync(join(tmpdir(), 'hotspot-monitor-'));
  const reportFile = join(folder, 'report.json');
  const { status } = spawnSync(
    process.execPath,
    [
      'node_modules/jest/bin/jest.js',
      ...args,
      `--maxWorkers=${workers}`,
      '--json',
      `--outputFile=${reportFile}`,
    ],
    { cwd: root, stdio: 'inherit', env: { ...toolEnvironment, NODE_ENV: 'test' } },
  );
  const report = existsSync(reportFile) ? JSON.parse(readFileSync(reportFile, 'utf8')) : undefined;
  rmSync(folder, { recursive: true });

  const failed = report ? report.numFailedTests + report.numRuntimeErrorTestSuites : 0;
  return { passed: report?.numPassedTests ?? 0, failed: status === 0 ? failed : Math.max(failed, 1) };
}
