import { html } from '@/hotspot/documents/html';
import type { ReadableCard } from '@/hotspot/printing/card';
import { drawQr } from '@/hotspot/printing/qr';
import { FRAME, type Box, type Shape } from '@/hotspot/printing/shapes';
import { layOutPage, sheetGrid, type PlacedCard, type SheetStyle } from '@/hotspot/printing/sheet';
import type { BulkOptions } from '@/hotspot/users/outcome';
import { chunksOf } from '@/lib/chunks';
import { yieldToScreen } from '@/lib/in-slices';
import { PAPERS } from '@/platform/print/types';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { inReadingOrder } from '@/ui/translations/reading-order';
import { voucherWords, type Wording } from './wording';

const asText = (text: string): string => html`${text}`.markup;
const mm = (length: number): string => `${Math.round(length * 100) / 100}mm`;

const placed = ({ x, y, width, height }: Box): string =>
  `left:${mm(x)};top:${mm(y)};width:${mm(width)};height:${mm(height)}`;

/** Thousands of cards share a few dozen positions, so each is written once, as a class. */
class Classes {
  private readonly names = new Map<string, string>();

  of(rules: string): string {
    const name = this.names.get(rules) ?? `c${this.names.size}`;
    this.names.set(rules, name);
    return name;
  }

  get css(): string {
    return [...this.names].map(([rules, name]) => `.${name}{${rules}}`).join('');
  }
}

function shapeHtml(shape: Shape, classes: Classes): string {
  if (shape.kind === 'text') {
    const { face, size, height, align, text } = shape;
    const look = `${placed(shape)};font-size:${mm(size)};line-height:${mm(height)};text-align:${align}`;
    return `<p class="${face} ${classes.of(look)}" dir="auto">${asText(face === 'code' ? text : inReadingOrder(text))}</p>`;
  }
  // A border, since print dialogs leave backgrounds out by default.
  if (shape.kind === 'band')
    return `<div class="${classes.of(`${placed(shape)};border-top:${mm(shape.height)} solid ${shape.colour}`)}"></div>`;
  const place = classes.of(placed(shape));
  if (shape.kind !== 'qr') return `<div class="${shape.kind} ${place}"></div>`;
  const { size, path } = drawQr(shape.text);
  return `<svg class="${place}" viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`;
}

function pageHtml(cards: PlacedCard[], classes: Classes): string {
  const bottom = Math.max(...cards.map(({ y, height }) => y + height));
  const content = cards.map(
    (card) =>
      `<article class="${classes.of(placed(card))}">${card.shapes.map((shape) => shapeHtml(shape, classes)).join('')}</article>`,
  );
  return `<section style="height:${mm(bottom + 1)}">${content.join('')}</section>`;
}

function baseCss({ paper, logo }: SheetStyle): string {
  const { width, height } = PAPERS[paper];
  const { ink, faint, cutLine } = PRINT_COLORS;
  // The logo is content rather than a background, which print dialogs leave out by default.
  return `@page{size:${mm(width)} ${mm(height)};margin:0}
*{margin:0;box-sizing:border-box}
body{color:${ink};font-family:Arial,Helvetica,Roboto,sans-serif;-webkit-text-size-adjust:none}
section{position:relative;width:${mm(width)};overflow:hidden;break-inside:avoid}
section+section{break-before:page}
article,article>*{position:absolute}
article{break-inside:avoid}
article::after{content:"";position:absolute;left:0;top:0;right:-1px;bottom:-1px;border:1px dashed ${cutLine}}
p{white-space:pre;overflow:hidden;text-overflow:ellipsis}
.faint{color:${faint}}
.bold{font-weight:700}
.code{font-weight:700;font-family:Menlo,Consolas,"DejaVu Sans Mono",monospace;font-variant-ligatures:none;overflow:visible}
.frame{border:${mm(FRAME.line)} solid;border-radius:${mm(FRAME.radius)}}
.logo{content:url("${logo?.url ?? 'data:,'}");object-fit:contain}
path{fill:none;stroke:${ink};stroke-width:1.02}`;
}

/** Resolves with undefined when it was stopped. */
export async function sheetHtml(
  vouchers: readonly ReadableCard[],
  wording: Wording,
  style: SheetStyle,
  { onProgress, signal }: Required<BulkOptions>,
): Promise<string | undefined> {
  const { perPage } = sheetGrid(style.paper, style.design);
  const classes = new Classes();
  const pages: string[] = [];
  for (const onPage of chunksOf(vouchers, perPage)) {
    const words = onPage.map((voucher) => voucherWords(voucher, wording));
    pages.push(pageHtml(layOutPage(words, pages.length * perPage + 1, style), classes));
    onProgress(pages.length, Math.ceil(vouchers.length / perPage));
    await yieldToScreen();
    if (signal.aborted) return undefined;
  }
  const title = asText(wording.hotspotName || wording.t('card.untitled'));
  const head = `<meta charset="utf-8"><title>${title}</title><style>${baseCss(style)}${classes.css}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${pages.join('')}</body></html>`;
}
