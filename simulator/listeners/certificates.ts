import { createHash, createPublicKey, X509Certificate } from 'node:crypto';

export const CERTIFICATE_KINDS = [
  'self-signed',
  'expired',
  'wrong-name',
  'renewed',
  'changed-key',
  'ec',
  'none',
  'factory',
] as const;
/** `expired`, `wrong-name` and `renewed` have the key of `self-signed`. `factory` is `none`, with `www-ssl` off. */
export type CertificateKind = (typeof CERTIFICATE_KINDS)[number];

export interface Certificate {
  pem: string;
  /** SHA-256 in lower-case hex, of the whole certificate and of its public key (SPKI). */
  fingerprint: string;
  keyFingerprint: string;
  keyPair: { privateKey: string; publicKey: string };
}

const YEAR_MS = 365 * 86_400_000;
const made = new Map<CertificateKind, Promise<Certificate>>();
const sha256 = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

async function make(kind: Exclude<CertificateKind, 'none' | 'factory'>): Promise<Certificate> {
  // Loaded on demand: it takes longer to load than a plain simulator takes to start.
  const { generate } = await import('selfsigned');
  const sharesKey = kind === 'expired' || kind === 'wrong-name' || kind === 'renewed';
  const name = kind === 'wrong-name' ? 'other.example' : 'localhost';
  const start = Date.now() - (kind === 'expired' ? 2 * YEAR_MS : 86_400_000);
  const {
    cert,
    private: privateKey,
    public: publicKey,
  } = await generate([{ name: 'commonName', value: name }], {
    algorithm: 'sha256',
    keyType: kind === 'ec' ? 'ec' : 'rsa',
    keyPair: sharesKey ? (await certificate('self-signed')).keyPair : undefined,
    notBeforeDate: new Date(start),
    notAfterDate: new Date(start + (kind === 'renewed' ? 2 : 1) * YEAR_MS),
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: name },
          ...(kind === 'wrong-name' ? [] : [{ type: 7 as const, ip: '127.0.0.1' }]),
        ],
      },
    ],
  });
  return {
    pem: cert,
    fingerprint: sha256(new X509Certificate(cert).raw),
    keyFingerprint: sha256(createPublicKey(publicKey).export({ type: 'spki', format: 'der' })),
    keyPair: { privateKey, publicKey },
  };
}

/** Made on first use and kept for the life of the process. */
export function certificate(kind: Exclude<CertificateKind, 'none' | 'factory'>): Promise<Certificate> {
  const pending = made.get(kind) ?? make(kind);
  made.set(kind, pending);
  return pending;
}
