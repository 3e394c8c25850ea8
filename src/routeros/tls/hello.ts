import { concatBytes } from '@noble/hashes/utils.js';
import ipaddr from 'ipaddr.js';
import { RouterError } from '../failure';
import { refuseOver } from '../wire/limits';
import { bigEndian } from './der';

const RECORD = { alert: 21, handshake: 22 };
const MESSAGE = { clientHello: 1, certificate: 11, serverHelloDone: 14 };
const EXTENSION = { serverName: 0, groups: 10, pointFormats: 11, signatures: 13 };
const PROTOCOL_VERSION_ALERT = 70;
const HANDSHAKE_LIMIT = 128 * 1024;

// ECDHE and RSA suites with AES or ChaCha20, then the marker for safe renegotiation.
const CIPHERS = [
  0xc02b, 0xc02f, 0xc02c, 0xc030, 0xcca9, 0xcca8, 0xc009, 0xc013, 0xc00a, 0xc014, 0x9c, 0x9d, 0x2f, 0x35,
  0xff,
];
// X25519, P-256, P-384 and P-521.
const GROUPS = [29, 23, 24, 25];
// ECDSA, RSA-PSS and RSA with SHA-2, then RSA with SHA-1.
const SIGNATURES = [0x403, 0x503, 0x603, 0x804, 0x805, 0x806, 0x401, 0x501, 0x601, 0x201];

const pair = (value: number): number[] => [value >> 8, value & 0xff];
const sized = (bytes: number[]): number[] => [...pair(bytes.length), ...bytes];
const extension = (type: number, bytes: number[]): number[] => [...pair(type), ...sized(bytes)];

/** Asks for TLS 1.2, the last version that sends its certificate unencrypted. No key is ever agreed. */
export function clientHello(host: string): Uint8Array {
  const name = [...new TextEncoder().encode(host)];
  const extensions = [
    ...(ipaddr.isValid(host) ? [] : extension(EXTENSION.serverName, sized([0, ...sized(name)]))),
    ...extension(EXTENSION.groups, sized(GROUPS.flatMap(pair))),
    ...extension(EXTENSION.pointFormats, [1, 0]),
    ...extension(EXTENSION.signatures, sized(SIGNATURES.flatMap(pair))),
  ];
  const [version, random, noSession, noCompression] = [[3, 3], new Uint8Array(32).fill(1), [0], [1, 0]];
  const hello = [
    ...version,
    ...random,
    ...noSession,
    ...sized(CIPHERS.flatMap(pair)),
    ...noCompression,
    ...sized(extensions),
  ];
  return Uint8Array.from([RECORD.handshake, 3, 1, ...sized([MESSAGE.clientHello, 0, ...sized(hello)])]);
}

/** Reads the answer to `clientHello` as far as the server's own certificate. */
export async function readLeaf(read: () => Promise<Uint8Array>): Promise<Uint8Array> {
  const fromWire = taker(read);
  const fromRecords = taker(async () => {
    const [type] = await fromWire(1);
    if (type !== RECORD.handshake && type !== RECORD.alert) {
      throw new RouterError({ kind: 'certificate', cause: 'not-tls' });
    }
    const record = await fromWire(bigEndian((await fromWire(4)).subarray(2)));
    if (type === RECORD.handshake) return record;
    if (record[1] === PROTOCOL_VERSION_ALERT)
      throw new RouterError({ kind: 'not-router', cause: 'other-protocol' });
    // Without a certificate a router offers only anonymous ciphers, so it shares none with us.
    throw new RouterError({ kind: 'certificate', cause: 'missing' });
  });

  for (;;) {
    const header = await fromRecords(4);
    const body = await fromRecords(bigEndian(header.subarray(1)));
    if (header[0] === MESSAGE.certificate) return body.subarray(6, 6 + bigEndian(body.subarray(3, 6)));
    if (header[0] === MESSAGE.serverHelloDone)
      throw new RouterError({ kind: 'certificate', cause: 'missing' });
  }
}

/** Turns chunks of any size into pieces of the size asked for. */
function taker(read: () => Promise<Uint8Array>): (count: number) => Promise<Uint8Array> {
  let rest: Uint8Array = new Uint8Array();
  let taken = 0;
  return async (count) => {
    refuseOver(HANDSHAKE_LIMIT, (taken += count));
    while (rest.length < count) rest = concatBytes(rest, await read());
    const piece = rest.subarray(0, count);
    rest = rest.subarray(count);
    return piece;
  };
}
