import { html, type Html } from '@/hotspot/documents/html';
import { picturePath, type Picture } from '@/hotspot/printing/picture';
import { DOTS_PER_MILLIMETRE, ROLLS, type ReceiptLine } from '@/hotspot/printing/receipt';
import {
  layOutReceipt,
  millimetresOf,
  type ReceiptStyle,
  type Strip,
  type TextStrip,
  type Words,
} from '@/hotspot/printing/receipt-layout';
import { oneLine } from '@/hotspot/printing/voucher-words';
import type { BulkOptions } from '@/hotspot/users/outcome';
import { pacer } from '@/lib/in-slices';
import type { PrintedDocument } from '@/platform/print/types';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { inReadingOrder } from '@/ui/translations/reading-order';
import type { Receipts } from './receipts';

/** Millimetres above and below a receipt. */
export const ROLL_MARGIN = 4;

/** In dots. At these sizes the device's fonts are no wider than those that the lines were wrapped for. */
export const letterSize = ({ drawn, scale }: TextStrip): number => (drawn ? 24 : 19.8) * scale;

export const shownText = ({ text, rightToLeft }: Words): string =>
  rightToLeft ? inReadingOrder(text) : text;

const mm = (dots: number): string => `${dots / DOTS_PER_MILLIMETRE}mm`;

function textHtml(strip: TextStrip): Html {
  const { words, height, drawn, bold } = strip;
  const font = `${bold ? 700 : 400} ${mm(letterSize(strip))}/${mm(height)} var(--${drawn ? 'drawn' : 'own'})`;
  const parts = words.map(
    (part) => html`<p dir="${part.rightToLeft ? 'rtl' : 'ltr'}" class="${part.align}">${shownText(part)}</p>`,
  );
  return html`<div style="height:${mm(height)};font:${font}">${parts}</div>`;
}

/** A page for each receipt, as wide as the roll. Resolves with undefined when it was stopped. */
export async function receiptPages(
  { count, linesOf }: Receipts,
  { name, style }: { name: string; style: ReceiptStyle },
  { onProgress, signal }: Required<BulkOptions>,
): Promise<PrintedDocument | undefined> {
  // The logo is on every page, and is written once.
  const pictureIds = new WeakMap<Picture, string>();
  let pictures = 0;
  function stripHtml(strip: Strip): Html {
    if (strip.kind === 'text') return textHtml(strip);
    const { picture } = strip;
    const known = pictureIds.get(picture);
    const id = known ?? `p${pictures++}`;
    pictureIds.set(picture, id);
    const ink = known ? html`<use href="#${id}" />` : html`<path id="${id}" d="${picturePath(picture)}" />`;
    const { width, height } = picture;
    return html`<svg width="${mm(width)}" height="${mm(height)}" viewBox="0 0 ${width} ${height}">
      ${ink}
    </svg>`;
  }

  const { width, paperWidth } = ROLLS[style.roll];
  const pause = pacer();
  const pages: string[] = [];
  let longest = 0;
  while (pages.length < count) {
    const strips = layOutReceipt(linesOf(pages.length), style);
    longest = Math.max(longest, millimetresOf(strips));
    pages.push(html`<section>${strips.map(stripHtml)}</section>`.markup);
    onProgress(pages.length, count);
    await pause();
    if (signal.aborted) return undefined;
  }
  const paper = { width: paperWidth, height: Math.ceil(longest) + 2 * ROLL_MARGIN };
  const css = `@page{size:${paper.width}mm ${paper.height}mm;margin:0}
*{margin:0}
body{color:${PRINT_COLORS.ink};-webkit-text-size-adjust:none;--drawn:Arial,Helvetica,Roboto,sans-serif;--own:Menlo,Consolas,"DejaVu Sans Mono",monospace}
section{width:${width}mm;margin:0 auto;padding-top:${ROLL_MARGIN}mm;break-inside:avoid}
section+section{break-before:page}
div{position:relative}
p{position:absolute;width:100%;white-space:pre;font-variant-ligatures:none}
.left{text-align:left}.center{text-align:center}.right{text-align:right}
svg{display:block;margin:0 auto;stroke:currentColor;stroke-width:1.1}`;
  const head = `<meta charset="utf-8">${html`<title>${name}</title>`.markup}<style>${css}</style>`;
  return { html: `<!doctype html><html><head>${head}</head><body>${pages.join('')}</body></html>`, paper };
}

/** As a message, which has no pictures and wraps by itself. */
export function receiptText(lines: readonly ReceiptLine[]): string {
  const texts = lines.flatMap((line) => {
    if (line.kind === 'picture' || line.kind === 'qr') return [];
    if (line.kind === 'rule') return '';
    if (line.kind === 'code') return line.text;
    const text = line.kind === 'row' ? [line.label, line.value].filter(Boolean).join(': ') : line.text;
    return inReadingOrder(oneLine(text)) || [];
  });
  return texts.join('\n');
}
