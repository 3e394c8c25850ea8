import type { Design } from '@/storage/tables/print-choices';
import { COLOURS } from '../colours';
import type { Logo } from './logo';
import { fitText, mirrored, textWidth, type Box, type Shape } from './shapes';
import type { Labelled, VoucherWords } from './voucher-words';

export interface CardStyle {
  design: Design;
  logo: Logo | undefined;
  rightToLeft: boolean;
}

/** In millimetres. `rows` are the heights of the lines, from the top. */
export const CARDS = {
  small: {
    width: 38.8,
    height: 23,
    margin: 1.6,
    qr: 0,
    rows: { head: 4, login: 8.2, plan: 3.6, terms: 2.8, foot: 0 },
  },
  standard: {
    width: 48.5,
    height: 31,
    margin: 2,
    qr: 0,
    rows: { head: 6, login: 10, plan: 4.2, terms: 3, foot: 2.6 },
  },
  qr: {
    width: 64.6,
    height: 35,
    margin: 2.2,
    qr: 26,
    rows: { head: 7, login: 11, plan: 5, terms: 3.4, foot: 3 },
  },
} satisfies Record<Design, unknown>;

const GAP = 1.2;
/** The least height of a line that can still be read. */
const NOTE_HEIGHT = 2.3;

function head(title: string, logo: Logo | undefined, box: Box): Shape[] {
  const logoWidth = logo ? Math.min(box.height * logo.aspect, box.width * 0.4) : 0;
  const indent = logo ? logoWidth + GAP : 0;
  const titleBox = { ...box, x: box.x + indent, width: box.width - indent };
  const shapes: Shape[] = fitText(title, titleBox, {
    size: 1.2 + box.height * 0.38,
    face: 'bold',
    align: 'left',
  });
  return logo ? [{ ...box, kind: 'logo', width: logoWidth }, ...shapes] : shapes;
}

function loginFrames(login: Labelled[], box: Box): Shape[] {
  const width = (box.width - GAP * (login.length - 1)) / login.length;
  const labelHeight = Math.max(box.height * 0.24, 1.9);
  return login.flatMap(({ label, value }, column): Shape[] => {
    const frame = { ...box, x: box.x + column * (width + GAP), width };
    const labelBox = { x: frame.x + 0.8, y: box.y + 0.6, width: width - 1.6, height: labelHeight };
    const valueBox = {
      ...labelBox,
      y: labelBox.y + labelHeight - 0.3,
      height: box.height - labelHeight - 0.7,
    };
    return [
      { ...frame, kind: 'frame' },
      ...fitText(label, labelBox, { size: 2, face: 'faint', align: 'center' }),
      ...fitText(value, valueBox, { size: 6.2, face: 'code', align: 'center' }),
    ];
  });
}

/** Two texts on a line. The one at the end takes the room that it needs first. */
function pair(
  start: string,
  end: string,
  box: Box,
  face: 'bold' | 'plain' | 'faint',
  sizes: [number, number],
): Shape[] {
  const width = Math.min(textWidth(end, face) * sizes[1] + 0.5, box.width * 0.6);
  return [
    ...fitText(
      start,
      { ...box, width: box.width - width - GAP / 2 },
      { size: sizes[0], face, align: 'left' },
    ),
    ...fitText(
      end,
      { ...box, x: box.x + box.width - width, width },
      { size: sizes[1], face, align: 'right' },
    ),
  ];
}

/** `serial` is the card's place in this print run, for counting a stack of cards that have no running number. */
export function layOutCard(
  words: VoucherWords,
  serial: number,
  { design, logo, rightToLeft }: CardStyle,
): Shape[] {
  const { width, margin, qr, rows: own } = CARDS[design];
  const link = qr > 0 ? words.link : undefined;
  const full = width - 2 * margin;
  const besideQr = link ? width - margin - qr - 0.6 : full;
  const notes = [words.network, words.ownLine].filter(Boolean);
  // The notes get lines of their own, for which all the others give up a little.
  const total = Object.values(own).reduce((sum, height) => sum + height);
  const share = 1 - (notes.length * NOTE_HEIGHT) / total;
  const rows = {
    head: own.head * share,
    login: own.login * share,
    plan: own.plan * share,
    terms: own.terms * share,
    foot: own.foot * share,
  };
  let y = margin;
  const next = (height: number, rowWidth: number, after = 0): Box => {
    const box = { x: margin, y, width: rowWidth, height };
    y += height + after;
    return box;
  };
  const belowQr = (): number => (y < qr ? besideQr : full);
  const band: Shape[] = words.colour
    ? [
        {
          kind: 'band',
          colour: COLOURS[words.colour].bright,
          x: 0,
          y: 0,
          width: link ? margin + besideQr : width,
          height: margin + rows.head,
        },
      ]
    : [];
  const terms = words.terms.join(' · ');
  const shapes = [
    ...band,
    ...head(words.title, logo, next(rows.head, besideQr, 0.7)),
    ...loginFrames(words.login, next(rows.login, besideQr, 0.5)),
    ...pair(words.plan, words.price, next(rows.plan, besideQr), 'bold', [rows.plan * 0.62, rows.plan * 0.8]),
    ...(rows.foot === 0 && words.number
      ? pair(terms, words.number, next(rows.terms, full), 'plain', [2.6, 2.2])
      : fitText(terms, next(rows.terms, belowQr()), { size: 2.6, face: 'plain', align: 'left' })),
    ...notes.flatMap((note) =>
      fitText(note, next(NOTE_HEIGHT, belowQr()), {
        size: 2.3,
        face: note === words.network ? 'bold' : 'plain',
        align: 'left',
      }),
    ),
  ];
  if (rows.foot > 0)
    shapes.push(
      ...pair(words.where, words.number || `#${serial}`, next(rows.foot, full), 'faint', [2.3, 2.2]),
    );
  if (link) shapes.push({ kind: 'qr', text: link, x: width - qr - 0.3, y: 0.3, width: qr, height: qr });
  return rightToLeft ? shapes.map((shape) => mirrored(shape, width)) : shapes;
}
