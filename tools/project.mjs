import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs one step of setting up, and stops the program if it fails.
 * Progress goes to standard error, which leaves standard output to the app's address.
 */
export function runStep(title, command, args, options = {}) {
  console.error(`${title}…`);
  const { status, error } = spawnSync(command, args, { cwd: root, stdio: ['ignore', 2, 2], ...options });
  if (status === 0) return;
  console.error(`${title} failed${error ? `: ${error.message}` : '; the reason is above.'}`);
  process.exit(1);
}
