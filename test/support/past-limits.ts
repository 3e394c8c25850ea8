// Feeds one reader more than its limit, and prints how it refused: tsx past-limits.ts <case>
import { MAX_BACKUP_BYTES, readHeader } from '@/hotspot/backup/header';
import { MOST_FILE_BYTES } from '@/hotspot/import/read-table';
import { readUserFile } from '@/hotspot/import/read-user-file';
import { MAX_LOGO_BYTES, readLogo } from '@/hotspot/printing/logo';
import { createSession } from '@/routeros/api/session';
import { encodeLength, encodeSentence } from '@/routeros/api/words';
import { readReply } from '@/routeros/rest/reply';
import { TIMING } from '@/routeros/wire/deadline';

/** A peer that never stops. */
function endless(start, piece) {
  const chunk = Buffer.alloc(piece.length * Math.ceil(65_536 / piece.length), piece);
  const first = [Buffer.from(start)];
  return async () => first.pop() ?? chunk;
}

const rest = (start, piece) => readReply(200, endless(start, Buffer.from(piece)), {});

function api(start, piece) {
  const link = { read: endless(start, piece), write() {}, close() {} };
  return createSession(link, TIMING).send({ menu: '/log', verb: 'print' }, { long: true });
}

const apiRows = (...words) => {
  const row = encodeSentence(['!re', ...words, '.tag=1']);
  return api(row, row);
};
const csv = (row, size) =>
  readUserFile(Buffer.concat([Buffer.from('Username,Password\n'), Buffer.alloc(size, row)]));
const COMMENT = 'x'.repeat(200);

const cases = {
  'REST bytes': () => rest('[', `{".id":"*1","comment":"${COMMENT}"},`),
  'REST rows': () => rest('[', '{"a":""},'),
  'REST value': () => rest('[{"name":"', 'x'),
  'REST nesting': () => rest('[', '['),
  'API bytes': () => apiRows(`=comment=${COMMENT}`),
  'API rows': () => apiRows(),
  'API word': () => api([3, ...Buffer.from('!re'), ...encodeLength(2 ** 31)], Buffer.from('x')),
  'import bytes': () => csv('a,b\n', MOST_FILE_BYTES),
  'import rows': () => csv('a,b\n', MOST_FILE_BYTES - 100),
  'logo bytes': () => readLogo(new Uint8Array(MAX_LOGO_BYTES + 1)),
  'logo pixels': () =>
    readLogo(Buffer.from(`89504e470d0a1a0a0000000d49484452${'0000ffff'.repeat(2)}`, 'hex')),
  'backup bytes': () => readHeader(new Uint8Array(MAX_BACKUP_BYTES + 1)),
};

const started = performance.now();
void Promise.resolve()
  .then(cases[process.argv[2]])
  .catch((error) => error.failure?.cause ?? error.problem ?? String(error))
  .then((outcome) => {
    const [ms, megabytes] = [performance.now() - started, process.resourceUsage().maxRSS / 1024].map(
      Math.round,
    );
    console.log(JSON.stringify({ refusal: outcome.refused ?? outcome, ms, megabytes }));
  });
