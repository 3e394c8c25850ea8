import { PAPERS, type Paper } from '@/platform/print/types';
import type { Design } from '@/storage/tables/print-choices';
import { CARDS, layOutCard, type CardStyle } from './card-designs';
import type { Box, Shape } from './shapes';
import type { VoucherWords } from './voucher-words';

export interface SheetStyle extends CardStyle {
  paper: Paper;
}

/** A card's place on the page, and what is on it. */
export interface PlacedCard extends Box {
  shapes: Shape[];
}

/** Millimetres at each edge that an office printer may not reach. */
const MARGIN = 8;

export function sheetGrid(paper: Paper, design: Design): { columns: number; perPage: number } {
  const fit = (side: 'width' | 'height'): number =>
    Math.floor((PAPERS[paper][side] - 2 * MARGIN + 0.01) / CARDS[design][side]);
  return { columns: fit('width'), perPage: fit('width') * fit('height') };
}

/** Cards touch, so that one cut serves two of them. */
export function layOutPage(
  cards: readonly VoucherWords[],
  firstSerial: number,
  style: SheetStyle,
): PlacedCard[] {
  const { width, height } = CARDS[style.design];
  const { columns } = sheetGrid(style.paper, style.design);
  const left = (PAPERS[style.paper].width - columns * width) / 2;
  return cards.map((words, index) => {
    const column = style.rightToLeft ? columns - 1 - (index % columns) : index % columns;
    const y = MARGIN + Math.floor(index / columns) * height;
    return {
      x: left + column * width,
      y,
      width,
      height,
      shapes: layOutCard(words, firstSerial + index, style),
    };
  });
}
