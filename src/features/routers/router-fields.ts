import { type } from 'arktype';
import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { readTypedHost } from '@/hotspot/input/typed-host';
import { defaultPort } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { Invalid, requiredText, textRule, wholeNumber } from '@/ui/forms/rules';

const hostText = textRule((text) => {
  const found = readTypedHost(text);
  return typeof found === 'string' ? new Invalid(t(`routers:form.badHost.${found}`)) : found.host;
});

/** What it takes to reach a router, and so to test the connection. */
export const connectionFields = type({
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

export const routerFields = connectionFields.merge({ name: requiredText(40) });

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
