import { type } from 'arktype';
import { readCount, readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export interface IpService {
  id: string;
  name: string;
  port: number;
  /** A certificate's name, or `none`. */
  certificate: string;
  disabled: boolean;
  dynamic: boolean;
}

export const ipServices = defineMenu(
  '/ip/service',
  type({
    '.id': 'string',
    name: 'string',
    'port?': 'string',
    'certificate?': 'string',
    'disabled?': 'string',
    'dynamic?': 'string',
  }),
  (row): IpService => ({
    id: row['.id'],
    name: row.name,
    port: readCount(row.port),
    certificate: row.certificate ?? 'none',
    disabled: readFlag(row.disabled),
    dynamic: readFlag(row.dynamic),
  }),
  // Recent versions also list each open connection, under its service's name.
  ({ dynamic }) => !dynamic,
);

export interface RouterCertificate {
  id: string;
  name: string;
  /** Only a signed one has it. */
  fingerprint: string | undefined;
}

export const certificates = defineMenu(
  '/certificate',
  type({ '.id': 'string', name: 'string', 'fingerprint?': 'string' }),
  (row): RouterCertificate => ({
    id: row['.id'],
    name: row.name,
    fingerprint: row.fingerprint?.toLowerCase() || undefined,
  }),
);
