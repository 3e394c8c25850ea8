import { X509Certificate } from 'node:crypto';
import fc from 'fast-check';
import { certificate } from '@simulator/listeners';
import { phoneNetwork } from '@test/support/phone-network';
import { apiServer, clientFor, failureOf, restServer } from '@test/support/scripted-servers';
import { until } from '@test/support/until';
import { RouterError } from '../failure';
import { parseCertificate } from './certificate';
import { readLeaf } from './hello';
import { readCertificate } from './read-certificate';

const PRINT = { menu: '/system/identity', verb: 'print' };
const ROWS = [{ name: 'cafe' }];
const refusal = (cause) => ({ kind: 'certificate', cause });
// What a router's TLS service offers while it has no certificate.
const NO_CERTIFICATE = { ciphers: 'aNULL:@SECLEVEL=0', maxVersion: 'TLSv1.2' };
const SERVERS = {
  rest: (secure?) => restServer(() => [200, ROWS], secure),
  api: (secure?) => apiServer((call) => call.reply(['!re', '=name=cafe'], ['!done']), { secure }),
};

const certificates = {};
beforeAll(async () => {
  for (const kind of ['self-signed', 'expired', 'wrong-name', 'renewed', 'changed-key', 'ec']) {
    const { pem, keyPair, fingerprint } = await certificate(kind);
    certificates[kind] = { cert: pem, key: keyPair.privateKey, fingerprint };
  }
});

const pinned = async ({ endpoint }) => ({
  ...endpoint,
  pinnedKey: (await readCertificate(endpoint)).keyHash,
});

async function expectNothingReceived(server) {
  await until(() => server.sockets.every((socket) => socket.destroyed));
  expect(server.received).toBe('');
}

describe('reading a certificate', () => {
  test.each([
    ['self-signed', 'localhost'],
    ['expired', 'localhost'],
    ['wrong-name', 'other.example'],
    ['ec', 'localhost'],
  ])('%s: the fingerprint is the one that OpenSSL computes', async (kind, subject) => {
    const server = await SERVERS.rest(certificates[kind]);
    const { fingerprint, cert } = certificates[kind];
    const validUntil = new Date(new X509Certificate(cert).validTo).toISOString().slice(0, 10);
    expect(await readCertificate(server.endpoint)).toMatchObject({
      fingerprint,
      subject,
      issuer: subject,
      validUntil,
    });
    expect(server.sockets).toEqual([]);
  });

  test('a server that picks its certificate by name is told the name', async () => {
    const names = [];
    const server = await SERVERS.rest({
      ...certificates.ec,
      SNICallback: (name, done) => done(void names.push(name)),
    });
    await readCertificate({ host: 'localhost', port: server.endpoint.port });
    await readCertificate(server.endpoint);
    expect(names).toEqual(['localhost']);
  });

  test('a server with only TLS 1.3 is no router', async () => {
    const server = await SERVERS.rest({ ...certificates.ec, minVersion: 'TLSv1.3' });
    expect(await failureOf(readCertificate(server.endpoint))).toEqual({
      kind: 'not-router',
      cause: 'other-protocol',
    });
  });

  test('a damaged certificate or handshake gives a result or a typed failure', async () => {
    const der = new X509Certificate(certificates.ec.cert).raw;
    const sized = (size, bytes) =>
      Buffer.concat([Buffer.from(bytes.length.toString(16).padStart(size * 2, '0'), 'hex'), bytes]);
    const message = Buffer.concat([Buffer.of(11), sized(3, sized(3, sized(3, der)))]);
    const records = Buffer.concat(
      [message.subarray(0, 2), message.subarray(2)].flatMap((part) => [Buffer.of(22, 3, 3), sized(2, part)]),
    );
    const parse = async (bytes) => {
      const chunks = Array.from(bytes, (byte) => Uint8Array.of(byte)).reverse();
      const closed = () => Promise.reject(new RouterError({ kind: 'offline', cause: 'closed' }));
      return parseCertificate(await readLeaf(async () => chunks.pop() ?? closed()));
    };
    expect((await parse(records)).fingerprint).toBe(certificates.ec.fingerprint);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(records.length - 1), fc.nat(255)), { maxLength: 6 }),
        (damage) => {
          const bytes = Buffer.from(records);
          for (const [at, byte] of damage) bytes[at] = byte;
          return parse(bytes).then(
            ({ keyHash }) => keyHash.length === 64,
            (error) => error instanceof RouterError,
          );
        },
      ),
      { seed: 8729, numRuns: 300 },
    );
  });
});

describe.each([
  ['ios', 'rest'],
  ['ios', 'api'],
  ['android', 'rest'],
  ['android', 'api'],
])('%s, %s', (platform, protocol) => {
  const start = SERVERS[protocol];
  beforeEach(() => void (phoneNetwork.platform = platform));

  test.each(['self-signed', 'expired', 'wrong-name', 'renewed'])(
    'the approved key passes in a %s certificate',
    async (kind) => {
      const { pinnedKey } = await pinned(await start(certificates['self-signed']));
      const { endpoint } = await start(certificates[kind]);
      expect(await clientFor({ ...endpoint, pinnedKey }).run(PRINT)).toEqual(ROWS);
    },
  );

  test('a key that nobody approved gets not one byte', async () => {
    const server = await start(certificates['self-signed']);
    expect(await failureOf(clientFor(server.endpoint).run(PRINT))).toEqual(refusal('untrusted'));
    await expectNothingReceived(server);
  });

  test('a changed key gets not one byte, also when it appears on reconnecting', async () => {
    const [first, second] = [
      await start(certificates['self-signed']),
      await start(certificates['changed-key']),
    ];
    phoneNetwork.hosts.set('router.test', { 443: first.endpoint.port });
    const { run } = clientFor({ ...(await pinned(first)), host: 'router.test', port: 443 });
    await run(PRINT);
    phoneNetwork.hosts.set('router.test', { 443: second.endpoint.port });
    first.sockets.forEach((socket) => socket.end());
    expect(await failureOf(run(PRINT))).toEqual(refusal('changed'));
    await expectNothingReceived(second);
  });

  test('an EC key is pinned like any other', async () => {
    const approved = await pinned(await start(certificates.ec));
    expect(await clientFor(approved).run(PRINT)).toEqual(ROWS);
    const { endpoint } = await start(certificates['self-signed']);
    expect(
      await failureOf(clientFor({ ...approved, ...endpoint, pinnedKey: approved.pinnedKey }).run(PRINT)),
    ).toEqual(refusal('changed'));
  });

  test.each([undefined, 'ab'.repeat(32)])(
    'no certificate is told apart from an untrusted one (key %s)',
    async (pinnedKey) => {
      const { endpoint } = await start(NO_CERTIFICATE);
      expect(await failureOf(clientFor({ ...endpoint, pinnedKey }).run(PRINT))).toEqual(refusal('missing'));
    },
  );

  test.each([undefined, 'ab'.repeat(32)])(
    'a plain port is never used in place of TLS (key %s)',
    async (pinnedKey) => {
      const server = await SERVERS.rest();
      const outcome = clientFor({ ...server.endpoint, protocol, tls: true, pinnedKey }).run(PRINT);
      expect(await failureOf(outcome)).toEqual(refusal('not-tls'));
      expect(server.received).not.toMatch(/admin|Basic/);
    },
  );
});

describe('a certificate that the system trusts', () => {
  async function trusted(kind, start = SERVERS.rest) {
    const server = await start(certificates[kind]);
    phoneNetwork.authorities = [certificates[kind].cert];
    return clientFor(server.endpoint).run;
  }

  test('needs no approval for HTTPS', async () => {
    expect(await (await trusted('self-signed'))(PRINT)).toEqual(ROWS);
  });

  test.each(['expired', 'wrong-name'])('is refused when %s', async (kind) => {
    expect(await failureOf((await trusted(kind))(PRINT))).toEqual(refusal('untrusted'));
  });

  test('still needs approval for the binary API', async () => {
    expect(await failureOf((await trusted('self-signed', SERVERS.api))(PRINT))).toEqual(refusal('untrusted'));
  });

  test('leaves a write unknown when its reply is lost', async () => {
    const run = await trusted('self-signed', (secure) =>
      restServer((_, response) => void response.destroy(), secure),
    );
    expect(await failureOf(run({ ...PRINT, verb: 'add' }))).toEqual({ kind: 'offline', cause: 'closed' });
  });
});
