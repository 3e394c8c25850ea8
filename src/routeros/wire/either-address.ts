import type { Endpoint } from '../endpoint';

/** On its own network a router answers well within this, and the away address is never dialled. */
const HEAD_START_MS = 1000;

/**
 * Tries the usual address at once, and the away address as soon as that fails or lags. The first to succeed
 * is used, and a later one is discarded. If both fail, the failure is that of the usual address.
 */
export function atEitherAddress<Link>(
  endpoint: Endpoint,
  reach: (endpoint: Endpoint) => Promise<Link>,
  discard?: (link: Link) => void,
): Promise<Link> {
  const { away, tls, pinnedKey } = endpoint;
  const usual = reach(endpoint);
  if (!away || !tls || !pinnedKey) return usual;

  return new Promise((resolve, reject) => {
    let reached = false;
    let fromAfar: Promise<void> | undefined;
    const arrive = (link: Link): void => {
      if (reached) return discard?.(link);
      reached = true;
      resolve(link);
    };
    const tryAway = (): Promise<void> =>
      (fromAfar ??= reach({ ...endpoint, ...away }).then(arrive, () => undefined));
    const timer = setTimeout(() => void tryAway(), HEAD_START_MS);
    usual
      .finally(() => clearTimeout(timer))
      .then(arrive, (error: Error) => tryAway().then(() => reject(error)))
      .catch(reject);
  });
}
