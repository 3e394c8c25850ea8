import { X509Certificate } from 'node:crypto';
import type { AddressInfo, Server } from 'node:net';
import { createSecureContext, type SecureContext } from 'node:tls';
import type { Machine } from '../core/machine';
import { CERTIFICATES, SERVICES } from '../core/paths';
import { idNumber, type StoredRow, type Table } from '../core/table';
import { certificate, type CertificateKind } from './certificates';
import { signTemplate } from './sign-template';

const SERVICE_NAMES = { http: 'www', https: 'www-ssl', api: 'api', apiTls: 'api-ssl' } as const;
type ServicePort = keyof typeof SERVICE_NAMES;

const INSTALLED = 'router';

/** RouterOS speaks TLS up to 1.2. With no certificate, the handshake fails for want of a shared cipher. */
const contextOf = (own?: { cert: string; key: string }): SecureContext =>
  createSecureContext({ maxVersion: 'TLSv1.2', ...own });

/** By fingerprint. */
const contexts = new Map<string, SecureContext>();

function keep(own: { cert: string; key: string }): string {
  const fingerprint = new X509Certificate(own.cert).fingerprint256.replaceAll(':', '').toLowerCase();
  contexts.set(fingerprint, contextOf(own));
  return fingerprint;
}

/** Makes the listeners do what `/ip service` and `/certificate` say. */
export class IpServices {
  private readonly stops: (() => void)[] = [];

  constructor(private readonly machine: Machine) {
    this.watch(machine.table(CERTIFICATES), (row) => {
      if (!row.fingerprint || contexts.has(row.fingerprint)) return;
      const from = (machine.wall - machine.gmtOffset) * 1000;
      row.fingerprint = keep(
        signTemplate(idNumber(row['.id']), row['common-name'] ?? '', from, Number(row['days-valid'])),
      );
    });
  }

  /** Gives both encrypted services this certificate, as an owner would have done. */
  async install(kind: CertificateKind): Promise<void> {
    const certificates = this.machine.table(CERTIFICATES);
    const own = kind === 'none' || kind === 'factory' ? undefined : await certificate(kind);
    certificates.named(INSTALLED).forEach((old) => certificates.remove(old));
    if (own) {
      const fingerprint = keep({ cert: own.pem, key: own.keyPair.privateKey });
      certificates.add({ name: INSTALLED, fingerprint, 'private-key': 'true' });
    }
    for (const port of ['https', 'apiTls'] as const) {
      const disabled = String(kind === 'factory' && port === 'https');
      this.machine
        .table(SERVICES)
        .update(this.row(port), { certificate: own ? INSTALLED : 'none', disabled });
    }
  }

  /** A disabled service's port is closed, and opens again when the service is enabled. */
  govern(name: ServicePort, server: Server): void {
    const { address, port } = server.address() as AddressInfo;
    const row = this.row(name);
    row.port = String(port);
    let open = true;
    const follow = (): void => {
      if (open === (row.disabled !== 'true')) return;
      open = !open;
      if (open) server.listen(port, address);
      else server.close();
    };
    follow();
    this.watch(this.machine.table(SERVICES), follow);
  }

  context(name: ServicePort): SecureContext {
    const own = this.machine.table(CERTIFICATES).find(this.row(name).certificate ?? '');
    return contexts.get(own?.fingerprint ?? '') ?? contextOf();
  }

  stop(): void {
    this.stops.forEach((stop) => stop());
  }

  private row(name: ServicePort): StoredRow {
    return this.machine.table(SERVICES).find(SERVICE_NAMES[name]) as StoredRow;
  }

  private watch({ watchers }: Table, watcher: (row: StoredRow) => void): void {
    watchers.add(watcher);
    this.stops.push(() => watchers.delete(watcher));
  }
}
