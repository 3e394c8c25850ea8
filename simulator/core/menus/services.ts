import * as field from '../fields';
import type { Machine } from '../machine';
import type { Command, Menu } from '../menu';
import { CERTIFICATES, SERVICES } from '../paths';
import { journalWrite, rowAt } from '../rows';
import type { Row } from '../table';
import { Trap } from '../trap';

const USAGES =
  'digital-signature,key-encipherment,data-encipherment,key-cert-sign,crl-sign,tls-server,tls-client';
/** By the computer's clock, since a client waits in real time. */
const SIGNING_MS = 300;

const signedAt = new WeakMap<Row, number>();
/** Signed, and not yet named by anyone. */
const fresh = new WeakSet<Row>();

const isSigning = (row: Row): boolean => Date.now() < (signedAt.get(row) ?? 0);

const sign: Command = {
  policy: 'write',
  parameters: ['.id', 'number'],
  run(machine, { args }, caller) {
    const row = rowAt(machine, CERTIFICATES, args['.id'] ?? args.number ?? '');
    if (row.fingerprint) throw new Trap('failure: certificate is not a template');
    if (!row['key-usage']?.includes('key-cert-sign')) throw new Trap('failure: CA not found');
    const atOnce = machine.quirks.signReply === 'at-once';
    if (atOnce) signedAt.set(row, Date.now() + SIGNING_MS);
    fresh.add(row);
    // The listeners put a real certificate behind it, and that one's fingerprint in its place.
    const fingerprint = machine.random.text('0123456789abcdef', 64);
    machine.table(CERTIFICATES).update(row, { fingerprint, 'private-key': 'true' });
    journalWrite(machine, CERTIFICATES, 'sign', row, caller);
    return { rows: atOnce ? [] : [{ progress: 'done' }] };
  },
};

const usableCertificate = field.or('none', (value, name, machine) => {
  const row = machine.table(CERTIFICATES).find(value);
  const signed = row?.fingerprint !== undefined && !isSigning(row);
  if (!signed || (fresh.delete(row) && machine.quirks.freshCertificate === 'refused-at-first'))
    throw new Trap(`input does not match any value of ${name}`);
  return row.name;
});

export const serviceMenus: Record<string, Menu> = {
  [CERTIFICATES]: {
    duplicate: 'failure: certificate with the same name exists',
    verbs: ['add', 'remove'],
    fields: {
      name: field.requiredText,
      'common-name': field.text,
      'key-size': field.oneOf('2048'),
      'days-valid': field.wholeNumber,
      'key-usage': field.listOf(USAGES.split(',')),
    },
    readOnly: ['fingerprint', 'private-key'],
    defaults: { 'key-size': '2048', 'days-valid': '365', 'key-usage': USAGES },
    view(_, row) {
      const shown = { ...row };
      if (isSigning(row)) for (const name of ['fingerprint', 'private-key']) delete shown[name];
      return shown;
    },
    commands: { sign },
  },
  [SERVICES]: {
    noun: 'ip service',
    verbs: ['set', 'enable', 'disable'],
    fields: { certificate: usableCertificate, disabled: field.flag },
    readOnly: ['name', 'port', 'dynamic'],
  },
};

/** As from the factory: `www-ssl` is off, and `api-ssl` is on with no certificate. */
export function addServices(machine: Machine): void {
  for (const service of [
    { name: 'www', port: '80' },
    { name: 'www-ssl', port: '443', certificate: 'none', disabled: 'true' },
    { name: 'api', port: '8728' },
    { name: 'api-ssl', port: '8729', certificate: 'none' },
  ])
    machine.table(SERVICES).add({ disabled: 'false', ...service });
}
