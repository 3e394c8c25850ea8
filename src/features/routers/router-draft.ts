import { endpointOf } from '@/connection/handles/endpoint-of';
import { isDeviceAccount } from '@/hotspot/securing/own-account';
import { randomId } from '@/platform/random';
import type { Endpoint } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { LONGEST_NAME, protocolOf, type ConnectionFields, type Fields } from './router-fields';

/** An approved key. Unless it holds `anywhere`, it counts only for the host and port that it was approved on. */
export type Approval = Pick<SavedRouter, 'host' | 'port' | 'pinnedKey'> & { anywhere?: boolean };

/** Nobody could type the password of a device's own account again, so its key goes along to a new address. */
export function startingApproval(saved: SavedRouter | undefined): Approval | undefined {
  return saved && { ...saved, anywhere: isDeviceAccount(saved.username) };
}

function sameAddress(one: Approval | undefined, other: Approval): boolean {
  return one?.host === other.host && one.port === other.port;
}

function awayOf({ away, port }: ConnectionFields): SavedRouter['away'] {
  return away && { host: away.host, port: away.port ?? port };
}

export function draftEndpoint(fields: ConnectionFields, approval: Approval | undefined): Endpoint {
  const pinnedKey = approval?.anywhere || sameAddress(approval, fields) ? approval?.pinnedKey : undefined;
  return endpointOf({ ...fields, protocol: protocolOf(fields), pinnedKey, away: awayOf(fields) });
}

export function needsApproval(fields: ConnectionFields, { tls, pinnedKey }: Endpoint): boolean {
  return tls && !pinnedKey && (fields.allowSelfSigned || fields.binaryApi);
}

function isSavedRouter({ host, pinnedKey }: Endpoint, saved: SavedRouter | undefined): boolean {
  return host === saved?.host || (pinnedKey !== undefined && pinnedKey === saved?.pinnedKey);
}

/** A saved password follows an edit to another host only under the same key, since a stranger may be listening there. */
export function passwordSource(
  fields: ConnectionFields,
  approval: Approval | undefined,
  saved: SavedRouter | undefined,
): 'typed' | 'saved' | 'must-retype' {
  if (fields.password !== '' || !fields.keepsPassword) return 'typed';
  return isSavedRouter(draftEndpoint(fields, approval), saved) ? 'saved' : 'must-retype';
}

export function draftRecord(
  fields: Fields,
  approval: Approval | undefined,
  saved: SavedRouter | undefined,
): Omit<SavedRouter, 'passwordRef'> {
  const { name, useHttps, allowSelfSigned, username } = fields;
  const endpoint = draftEndpoint(fields, approval);
  const { host, port, protocol, pinnedKey } = endpoint;
  const unmoved = sameAddress(saved, fields) ? saved : undefined;
  return {
    securing: isSavedRouter(endpoint, saved) ? saved?.securing : undefined,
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
