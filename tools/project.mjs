import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo from contacting its servers or asking questions. */
export const offlineExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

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
