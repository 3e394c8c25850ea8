import { radio } from '@test/device/react-native-ble-manager';
import { closedPort } from '@test/support/loopback-servers';
import { cheapPrinter } from '@test/support/printer-firmware';
import { startPrinter } from '@test/support/receipt-printer';
import { drawPicture } from '@/hotspot/printing/picture';
import { sendReceipts } from './send-receipts';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const STYLE = { roll: 'roll58', rightToLeft: false };
const picture = drawPicture(256, 24, (x) => x % 2);
const eight = {
  count: 8,
  linesOf: (index) => [
    { kind: 'text', text: `#${index + 1}` },
    { kind: 'picture', picture },
  ],
};
const numbers = (count) => Array.from({ length: count }, (_, index) => `#${index + 1}`);
const cameOut = ({ receipts }) =>
  receipts.filter(({ pictures }) => !pictures[0]?.at(-1).endsWith('00')).map(({ lines }) => lines[0]);

const onNetwork = (port) => ({ kind: 'network', host: '127.0.0.1', port });
const OVER_BLUETOOTH = { kind: 'bluetooth', id: '02:00:5E:00:00:10', name: 'Counter printer' };
const LINKS = {
  async network(traits) {
    const device = await startPrinter(traits);
    return [onNetwork(device.port), device];
  },
  bluetooth: async (traits) => [OVER_BLUETOOTH, (radio.printer = cheapPrinter(traits))],
};

/** `next` is the index that a run would go on from. */
async function send(printer, from = 0, receipts = eight) {
  let next = from;
  const run = { printer, style: STYLE, from, onConfirmed: (count) => (next = count) };
  const outcome = await sendReceipts(receipts, run, {
    onProgress() {},
    signal: new AbortController().signal,
  }).then(
    (confirmed) => (confirmed ? 'confirmed' : 'unconfirmed'),
    (error) => error.fault ?? error,
  );
  return { outcome, next };
}

describe.each(Object.keys(LINKS))('over %s', (link) => {
  test.each([[['paper', 'printed']], [['paper']], [['printed']]])(
    'a printer that answers %j confirms each receipt',
    async (answers) => {
      const [printer, device] = await LINKS[link]({ answers });
      expect(await send(printer)).toEqual({ outcome: 'confirmed', next: 8 });
      expect(cameOut(device)).toEqual(numbers(8));
    },
  );

  test('after a printer dies, going on skips no receipt and repeats none', async () => {
    const [printer, dying] = await LINKS[link]({ diesAfter: 5 });
    expect(await send(printer)).toEqual({ outcome: 'interrupted', next: 5 });
    const [again, revived] = await LINKS[link]();
    expect(await send(again, 5)).toEqual({ outcome: 'confirmed', next: 8 });
    expect([...cameOut(dying), ...cameOut(revived)]).toEqual(numbers(8));
  });

  test.each([0, 3])('paper that lasts for %i receipts is reported', async (paperFor) => {
    const [printer, device] = await LINKS[link]({ paperFor, answers: ['paper'] });
    expect(await send(printer)).toEqual({ outcome: 'no-paper', next: paperFor });
    expect(cameOut(device)).toEqual(numbers(paperFor));
  });

  test('a printer that answers nothing gets one receipt until the operator vouches for it, and confirms none', async () => {
    const [printer, device] = await LINKS[link]({ answers: [] });
    expect(await send(printer)).toEqual({ outcome: 'silent', next: 0 });
    expect(cameOut(device)).toEqual(numbers(1));
    expect(await send({ ...printer, silent: true }, 1, { ...eight, count: 3 })).toEqual({
      outcome: 'unconfirmed',
      next: 1,
    });
    expect(cameOut(device)).toEqual(numbers(3));
  });
});

test.each([
  ['resets', /^(interrupted|unreachable)$/],
  ['never-reads', /^silent$/],
])('a network printer that %s is an error', async (accepts, fault) => {
  const [printer] = await LINKS.network({ accepts });
  expect(await send(printer)).toEqual({ outcome: expect.stringMatching(fault), next: 0 });
});

test('a network printer that is off is an error', async () => {
  expect(await send(onNetwork(await closedPort()))).toEqual({ outcome: 'unreachable', next: 0 });
});

test('a printer that stops answering without hanging up is given up', async () => {
  radio.printer = cheapPrinter();
  const { take, receipts } = radio.printer;
  let stuck = false;
  radio.printer.take = (bytes) => {
    if (stuck) return [];
    const answer = take(bytes);
    stuck = receipts.length === 5 && answer.length > 0;
    return answer;
  };
  jest.useFakeTimers();
  try {
    const sent = send(OVER_BLUETOOTH);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await sent).toEqual({ outcome: 'interrupted', next: 5 });
  } finally {
    jest.useRealTimers();
  }
});

test('a link that drops inside a picture does not spoil the receipt that follows', async () => {
  radio.dropsAfter = 10;
  expect(await send(OVER_BLUETOOTH)).toEqual({ outcome: 'interrupted', next: 0 });
  radio.dropsAfter = Infinity;
  expect(await send(OVER_BLUETOOTH)).toEqual({ outcome: 'confirmed', next: 8 });
  expect(cameOut(radio.printer)).toEqual(numbers(8));
});
