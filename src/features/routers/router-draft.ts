import { endpointOf } from '@/connection/handles/endpoint-of';
import { randomId } from '@/platform/random';
import type { Endpoint } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { LONGEST_NAME, protocolOf, type ConnectionFields, type Fields } from './router-fields';

/** An approved key, which counts only for the host and port that it was approved on. */
export type Approval = Pick<SavedRouter, 'host' | 'port' | 'pinnedKey'>;

function sameAddress(one: Approval | undefined, other: Approval): boolean {
  return one?.host === other.host && one.port === other.port;
}

function awayOf({ away, port }: ConnectionFields): SavedRouter['away'] {
  return away && { host: away.host, port: away.port ?? port };
}

export function draftEndpoint(fields: ConnectionFields, approval: Approval | undefined): Endpoint {
  const pinnedKey = sameAddress(approval, fields) ? approval?.pinnedKey : undefined;
  return endpointOf({ ...fields, protocol: protocolOf(fields), pinnedKey, away: awayOf(fields) });
}

export function needsApproval(fields: ConnectionFields, { tls, pinnedKey }: Endpoint): boolean {
  return tls && !pinnedKey && (fields.allowSelfSigned || fields.binaryApi);
}

/** A saved password never follows an edit to another host, where a stranger may be listening. */
export function passwordSource(
  { host, password, keepsPassword }: Pick<Fields, 'host' | 'password' | 'keepsPassword'>,
  saved: SavedRouter | undefined,
): 'typed' | 'saved' | 'must-retype' {
  if (password !== '' || !keepsPassword) return 'typed';
  return host === saved?.host ? 'saved' : 'must-retype';
}

export function draftRecord(
  fields: Fields,
  approval: Approval | undefined,
  saved: SavedRouter | undefined,
): Omit<SavedRouter, 'passwordRef'> {
  const { name, useHttps, allowSelfSigned, username } = fields;
  const { host, port, protocol, pinnedKey } = draftEndpoint(fields, approval);
  const unmoved = sameAddress(saved, fields) ? saved : undefined;
  return {
    ...saved,
    id: saved?.id ?? randomId(),
    name: name || host.slice(0, LONGEST_NAME),
    host,
    port,
    protocol,
    useHttps,
    allowSelfSigned,
    pinnedKey,
    away: awayOf(fields),
    username,
    lastStatus: unmoved?.lastStatus ?? 'unknown',
    lastSeenAt: unmoved?.lastSeenAt,
    createdAt: saved?.createdAt ?? Date.now(),
  };
}
