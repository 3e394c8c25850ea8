import type { Endpoint } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';

type Address = Pick<SavedRouter, 'host' | 'port' | 'protocol' | 'useHttps' | 'allowSelfSigned' | 'pinnedKey'>;

export function endpointOf({
  host,
  port,
  protocol,
  useHttps,
  allowSelfSigned,
  pinnedKey,
}: Address): Endpoint {
  // The binary API is only ever trusted by its key.
  const pinned = useHttps && (allowSelfSigned || protocol === 'api');
  return { host, port, protocol, tls: useHttps, pinnedKey: pinned ? pinnedKey : undefined };
}
