import type { Endpoint } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';

type Address = Pick<
  SavedRouter,
  'host' | 'port' | 'protocol' | 'useHttps' | 'allowSelfSigned' | 'pinnedKey' | 'away'
>;

export function endpointOf(address: Address): Endpoint {
  const { host, port, protocol, useHttps, allowSelfSigned, pinnedKey, away } = address;
  // The binary API is only ever trusted by its key.
  const pinned = useHttps && (allowSelfSigned || protocol === 'api') && pinnedKey !== undefined;
  return { host, port, protocol, tls: useHttps, ...(pinned && { pinnedKey, away }) };
}
