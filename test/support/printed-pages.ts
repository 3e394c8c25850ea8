import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { CARDS } from '@/hotspot/printing/card-designs';
import { layOutPage, sheetGrid } from '@/hotspot/printing/sheet';
import { press } from './journeys';

const DOTS_PER_INCH = 200;
const poppler = (program, args, pdf) => execFileSync(program, args, { input: pdf, maxBuffer: 1 << 28 });

/** Presses a button that opens the print dialog, and returns the HTML that the dialog was given. */
export async function printedHtml(page, buttonName = 'Print') {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      document.addEventListener(
        'load',
        ({ target: { contentWindow, contentDocument } }) => {
          if (!contentWindow) return;
          contentWindow.print = () => resolve(`<!doctype html>${contentDocument.documentElement.outerHTML}`);
        },
        true,
      );
    });
  });
  await press(page, buttonName);
  return page.evaluate(() => window.printed);
}

export async function renderPdf(browser, html) {
  const page = await browser.newPage();
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true }).finally(() => page.close());
}

/** The PDF that pressing the button would print. */
export async function printedPdf(page, buttonName = 'Print') {
  return renderPdf(page.context().browser(), await printedHtml(page, buttonName));
}

export const pageTexts = (pdf) =>
  poppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f').slice(0, -1);

/** Scans a picture of one page card by card, as a customer's camera would, from the top left. */
export function scanQrCodes(pdf, { pageNumber = 1, paper = 'a4' } = {}) {
  const options = ['-png', '-r', DOTS_PER_INCH, '-f', pageNumber, '-l', pageNumber, '-'].map(String);
  const picture = PNG.sync.read(poppler('pdftoppm', options, pdf));
  const dots = (millimetres) => Math.floor((millimetres * DOTS_PER_INCH) / 25.4);
  const blank = { title: '', login: [], plan: '', terms: [], price: '', where: '' };
  const places = layOutPage(Array(sheetGrid(paper, 'qr').perPage).fill(blank), 1, { paper, design: 'qr' });
  return places.flatMap(({ x, y }) => {
    const card = new PNG({ width: dots(CARDS.qr.width), height: dots(CARDS.qr.height) });
    PNG.bitblt(picture, card, dots(x), dots(y), card.width, card.height, 0, 0);
    return jsQR(card.data, card.width, card.height, { inversionAttempts: 'dontInvert' })?.data ?? [];
  });
}

export const firstPagePicture = (pdf, dotsPerInch) =>
  poppler('pdftoppm', ['-png', '-r', String(dotsPerInch), '-l', '1', '-'], pdf);
