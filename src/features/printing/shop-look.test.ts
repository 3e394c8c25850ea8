import { sampleVoucher, sampleWording, unwatched } from '@test/support/sample-vouchers';
import { COLOURS } from '@/hotspot/colours';
import { CARDS, layOutCard } from '@/hotspot/printing/card-designs';
import { voucherReceipts } from './receipts';
import { sheetHtml } from './sheet-html';
import { voucherMessage, voucherWords } from './wording';

const NOTES = ['Wi-Fi: Harbour Guests', 'Help: ask at the counter'];
const wording = sampleWording({
  wifiName: 'Harbour Guests',
  ownLine: NOTES[1],
  planColours: [['Day-1', 'green']],
});
const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.31;

test.each(Object.keys(CARDS))(
  "a %s card has the network, the own line and its plan's colour",
  async (design) => {
    const style = { design, paper: 'a4', rightToLeft: false };
    const shapes = layOutCard(voucherWords(sampleVoucher(), wording), 1, style);
    expect(shapes.map(({ text }) => text)).toEqual(expect.arrayContaining(NOTES));
    const printed = shapes.filter(({ kind }) => kind === 'text' || kind === 'qr');
    expect(printed.filter((one) => printed.some((other) => other !== one && overlap(one, other)))).toEqual(
      [],
    );
    expect(Math.max(...shapes.map(({ y, height }) => y + height))).toBeLessThan(CARDS[design].height - 1);
    const sheet = (plan) => sheetHtml([sampleVoucher('k7m3p2', { plan })], wording, style, unwatched());
    expect(await sheet('Day-1')).toContain(COLOURS.green.bright);
    expect(await sheet('Week')).not.toContain(COLOURS.green.bright);
  },
);

test('receipts and messages have the network and the own line', () => {
  const receipt = voucherReceipts([sampleVoucher()], wording).linesOf(0);
  expect(receipt.map(({ text }) => text)).toEqual(expect.arrayContaining(NOTES));
  expect(voucherMessage(sampleVoucher(), wording, true).split('\n')).toEqual(expect.arrayContaining(NOTES));
});
