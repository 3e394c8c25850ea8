import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

interface Options {
  name?: string;
  keyType?: 'rsa' | 'ec';
  expired?: boolean;
  /** Keeps this certificate's key. */
  renews?: { key: string; publicKey: string };
}

/** A self-signed certificate, as the options of a TLS server. */
export async function makeCertificate({
  name = 'router.test',
  keyType = 'rsa',
  expired,
  renews,
}: Options = {}) {
  const pems = await generate([{ name: 'commonName', value: name }], {
    keyType,
    algorithm: 'sha256',
    notBeforeDate: new Date('2020-01-01T00:00:00Z'),
    notAfterDate: new Date(expired ? '2021-02-03T12:00:00Z' : '2099-12-31T12:00:00Z'),
    keyPair: renews && { privateKey: renews.key, publicKey: renews.publicKey },
  });
  const fingerprint = new X509Certificate(pems.cert).fingerprint256.replaceAll(':', '').toLowerCase();
  return { key: pems.private, publicKey: pems.public, cert: pems.cert, fingerprint };
}

/** What a router's TLS service offers while it has no certificate. */
export const NO_CERTIFICATE = { ciphers: 'aNULL:@SECLEVEL=0', maxVersion: 'TLSv1.2' } as const;
