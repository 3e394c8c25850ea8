import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';

const DAY_MS = 86_400_000;
const TAG = { integer: 2, bits: 3, null: 5, oid: 6, text: 12, time: 0x18, sequence: 0x30, set: 0x31 };

function der(tag: number, ...parts: Uint8Array[]): Buffer {
  const content = Buffer.concat(parts);
  const { length } = content;
  const size = length < 128 ? [length] : length < 256 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.of(tag, ...size), content]);
}

const oid = (hex: string): Buffer => der(TAG.oid, Buffer.from(hex, 'hex'));
const time = (ms: number): Buffer =>
  der(TAG.time, Buffer.from(new Date(ms).toISOString().replace(/[-:T]|\.\d+/g, '')));
const SHA256_WITH_RSA = der(TAG.sequence, oid('2a864886f70d01010b'), der(TAG.null));
const COMMON_NAME = oid('550403');

/** Making a key is slow, so the nth certificate of every router in this process has the same one. */
const keys = new Map<number, { publicKey: KeyObject; privateKey: KeyObject }>();

/** A self-signed certificate, made at once: the `selfsigned` package cannot answer within a command. */
export function signTemplate(
  nth: number,
  commonName: string,
  from: number,
  days: number,
): { cert: string; key: string } {
  const pair = keys.get(nth) ?? generateKeyPairSync('rsa', { modulusLength: 2048 });
  keys.set(nth, pair);
  const name = der(
    TAG.sequence,
    der(TAG.set, der(TAG.sequence, COMMON_NAME, der(TAG.text, Buffer.from(commonName)))),
  );
  const signed = der(
    TAG.sequence,
    der(TAG.integer, Buffer.of(1)),
    SHA256_WITH_RSA,
    name,
    der(TAG.sequence, time(from), time(from + days * DAY_MS)),
    name,
    pair.publicKey.export({ type: 'spki', format: 'der' }),
  );
  const signature = der(TAG.bits, Buffer.of(0), sign('sha256', signed, pair.privateKey));
  return {
    cert: new X509Certificate(der(TAG.sequence, signed, SHA256_WITH_RSA, signature)).toString(),
    key: pair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
