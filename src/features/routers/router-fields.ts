import { type } from 'arktype';
import { t } from 'i18next';
import { readTypedHost } from '@/hotspot/input/typed-host';
import { defaultPort } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { Invalid, requiredText, textRule, wholeNumber } from '@/ui/forms/rules';

const hostText = textRule((text) => {
  const found = readTypedHost(text);
  return typeof found === 'string' ? new Invalid(t(`routers:form.badHost.${found}`)) : found.host;
});

export const routerFields = type({
  name: requiredText(40),
  host: hostText,
  port: wholeNumber(1, 65535),
  useHttps: 'boolean',
  allowSelfSigned: 'boolean',
  binaryApi: 'boolean',
  username: requiredText(255),
  // Kept as typed: it may be empty, and spaces may be part of it.
  password: 'string',
  /** Whether an empty password field stands for the saved password. */
  keepsPassword: 'boolean',
});

export type TypedFields = typeof routerFields.inferIn;
export type Fields = typeof routerFields.infer;

export function protocolOf({ binaryApi }: Pick<Fields, 'binaryApi'>): SavedRouter['protocol'] {
  return binaryApi ? 'api' : 'rest';
}

export function usualPort(fields: Pick<Fields, 'binaryApi' | 'useHttps'>): string {
  return String(defaultPort({ protocol: protocolOf(fields), tls: fields.useHttps }));
}

export function startingFields(saved: SavedRouter | undefined): TypedFields {
  const service = { useHttps: saved?.useHttps ?? true, binaryApi: saved?.protocol === 'api' };
  return {
    ...service,
    name: saved?.name ?? '',
    host: saved?.host ?? '',
    port: saved ? String(saved.port) : usualPort(service),
    allowSelfSigned: saved?.allowSelfSigned ?? false,
    username: saved?.username ?? '',
    password: '',
    keepsPassword: saved !== undefined,
  };
}
