import { sheetHtml } from '@/features/printing/sheet-html';
import { readLogo } from '@/hotspot/printing/logo';
import { launchChromium } from '../../tools/chromium.mjs';
import { pageTexts, renderPdf, scanQrCodes } from '../support/printed-pages';
import {
  sampleLogo,
  sampleVoucher,
  sampleVouchers,
  sampleWording,
  unwatched,
} from '../support/sample-vouchers';

let browser;
beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

const logo = readLogo(sampleLogo());
const htmlOf = (vouchers, style, wording = {}) =>
  sheetHtml(vouchers, sampleWording(wording), { paper: 'a4', design: 'qr', logo, ...style }, unwatched());
const counted = (text, pattern) => text.match(pattern)?.length ?? 0;
const linkOf = ({ code }) => `http://wifi.example/login?username=${code}&password=${code}`;

test.each([
  ['a4', 'small', 60],
  ['a4', 'standard', 36],
  ['a4', 'qr', 24],
  ['letter', 'small', 55],
  ['letter', 'standard', 32],
  ['letter', 'qr', 21],
])('%s pages hold whole %s cards, %i to a page', async (paper, design, perPage) => {
  const pages = pageTexts(
    await renderPdf(browser, await htmlOf(sampleVouchers(2 * perPage + 1), { paper, design })),
  );
  // A card that was split would leave its first line on one page and its last on the next.
  const last = design === 'small' ? /GiB/g : /Log in at/g;
  expect(pages.map((text) => [/Harbour Cafe/g, /vx\w{4}/g, last].map((line) => counted(text, line)))).toEqual(
    [perPage, perPage, 1].map((count) => [count, count, count]),
  );
});

test('1,000 cards each appear once, share one logo, and scan from the picture of a page', async () => {
  const vouchers = sampleVouchers(1000);
  const html = await htmlOf(vouchers, {});
  expect(html.split(logo.url)).toHaveLength(2);
  const pdf = await renderPdf(browser, html);
  const pages = pageTexts(pdf);
  expect(pages).toHaveLength(42);
  expect(pages.join().match(/vx\w{4}/g)).toEqual(vouchers.map(({ code }) => code));
  expect(scanQrCodes(pdf, { pageNumber: 42 })).toEqual(vouchers.slice(41 * 24).map(linkOf));
}, 180_000);

test('right to left, the first card is at the right and its code still scans', async () => {
  const vouchers = sampleVouchers(3);
  const pdf = await renderPdf(browser, await htmlOf(vouchers, { rightToLeft: true }));
  expect(scanQrCodes(pdf)).toEqual(vouchers.map(linkOf).reverse());
});

test.each(['small', 'standard', 'qr'])(
  'hostile and long text stays text inside a %s card',
  async (design) => {
    const markup = `</title><script>alert(1)</script><img src=x>"'&lt;$[:put 1]`;
    const code = `${markup}WWWW`;
    const page = await browser.newPage();
    const voucher = sampleVoucher(code, { password: 'p'.repeat(40), plan: `${markup}\n\x1b😀` });
    await page.setContent(await htmlOf([voucher], { design }, { hotspotName: markup }));
    expect(await page.locator('script, img').count()).toBe(0);
    expect((await page.locator('.code').allTextContents()).join('')).toBe(code + voucher.password);
    const spilling = (lines) => lines.filter((line) => line.scrollWidth > line.clientWidth + 1).length;
    expect(await page.locator('.code').evaluateAll(spilling)).toBe(0);
    await page.close();
  },
);
