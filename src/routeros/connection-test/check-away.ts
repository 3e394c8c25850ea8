import type { Endpoint } from '../endpoint';
import { readCertificate } from '../tls/read-certificate';
import { TIMING } from '../wire/deadline';

export type AwayVerdict = 'same-key' | 'other-key' | 'silent';

/** What answers at the away address, which a test at the router would otherwise never try. It sends no login. */
export async function checkAway(
  { away, pinnedKey }: Endpoint,
  signal?: AbortSignal,
): Promise<AwayVerdict | undefined> {
  if (!away) return undefined;
  return readCertificate(away, { timeoutMs: TIMING.replyMs, signal }).then(
    ({ keyHash }) => (keyHash === pinnedKey ? 'same-key' : 'other-key'),
    () => 'silent',
  );
}
