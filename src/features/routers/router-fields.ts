import { type } from 'arktype';
import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { endpointOf } from '@/connection/handles/endpoint-of';
import { readTypedHost, writeHost, type TypedHost } from '@/hotspot/input/typed-host';
import { defaultPort, type Endpoint } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { Invalid, requiredText, textRule, wholeNumber } from '@/ui/forms/rules';

function readAddress(text: string): TypedHost | Invalid {
  const found = readTypedHost(text);
  return typeof found === 'string' ? new Invalid(t(`routers:form.badHost.${found}`)) : found;
}

const hostText = textRule((text) => {
  const found = readAddress(text);
  return found instanceof Invalid ? found : found.host;
});

/** What it takes to reach a router, and so to test the connection. */
export const connectionFields = type({
  host: hostText,
  port: wholeNumber(1, 65535),
  useHttps: 'boolean',
  allowSelfSigned: 'boolean',
  binaryApi: 'boolean',
  /** Where the app may look for a service: nowhere, once the operator has set the port or a switch. */
  search: "'standard-ports' | 'this-port' | 'nowhere'",
  away: textRule((text) => (text.trim() === '' ? undefined : readAddress(text))),
  username: requiredText(255),
  // Kept as typed: it may be empty, and spaces may be part of it.
  password: 'string',
  /** Whether an empty password field stands for the saved password. */
  keepsPassword: 'boolean',
});

export const LONGEST_NAME = 40;
const nameText = textRule((typed) =>
  typed.trim().length > LONGEST_NAME
    ? new Invalid(t('invalid.tooLong', { longest: LONGEST_NAME }))
    : typed.trim(),
);

/** A router with no name is called by its host. */
export const routerFields = connectionFields.merge({ name: nameText });

export type TypedFields = typeof routerFields.inferIn;
export type Fields = typeof routerFields.infer;
export type ConnectionFields = typeof connectionFields.infer;
export type RouterForm = UseFormReturn<TypedFields, unknown, Fields>;

export function protocolOf({ binaryApi }: Pick<Fields, 'binaryApi'>): SavedRouter['protocol'] {
  return binaryApi ? 'api' : 'rest';
}

export function usualPort(fields: Pick<Fields, 'binaryApi' | 'useHttps'>): string {
  return String(defaultPort({ protocol: protocolOf(fields), tls: fields.useHttps }));
}

type ServiceFields = Pick<TypedFields, 'port' | 'useHttps' | 'binaryApi'>;

export function serviceFields({ port, protocol, tls }: Omit<Endpoint, 'host'>): ServiceFields {
  return { port: String(port), binaryApi: protocol === 'api', useHttps: tls };
}

/** What a router is saved with when nothing was chosen, and nothing answered. */
export const PRESUMED_SERVICE = { port: 443, protocol: 'rest', tls: true } as const;

/** Such a router is looked for again when it is edited. */
function wasNeverFound({ port, protocol, useHttps, allowSelfSigned, lastSeenAt }: SavedRouter): boolean {
  const presumed = port === PRESUMED_SERVICE.port && protocol === 'rest' && useHttps && !allowSelfSigned;
  return presumed && lastSeenAt === undefined;
}

export function startingFields(saved: SavedRouter | undefined): TypedFields {
  return {
    ...serviceFields(saved ? endpointOf(saved) : PRESUMED_SERVICE),
    name: saved?.name ?? '',
    host: saved?.host ?? '',
    allowSelfSigned: saved?.allowSelfSigned ?? false,
    search: !saved || wasNeverFound(saved) ? 'standard-ports' : 'nowhere',
    away: saved?.away ? writeHost(saved.away.host, saved.away.port, saved.port) : '',
    username: saved?.username ?? '',
    password: '',
    keepsPassword: saved !== undefined,
  };
}
