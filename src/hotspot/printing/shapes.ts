import { oneLine } from './voucher-words';

/** All sizes are millimetres, from the card's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextLook {
  size: number;
  face: 'plain' | 'faint' | 'bold' | 'code';
  align: 'left' | 'center' | 'right';
}

export type TextShape = Box & TextLook & { kind: 'text'; text: string };

/** The printed page and the preview both draw a card from these. */
export type Shape =
  | TextShape
  | (Box &
      (
        { kind: 'frame' } | { kind: 'band'; colour: string } | { kind: 'logo' } | { kind: 'qr'; text: string }
      ));

export const FRAME = { line: 0.3, radius: 1.4 };
const LINE_HEIGHT = 1.2;
/** Smaller letters cannot be read, so a longer text is cut short instead. Codes never are. */
const LEAST_SIZE = 1.6;

/** In letter heights. It errs wide, since the font is whichever the device has. */
function letterWidth(letter: string, face: TextLook['face']): number {
  if (letter >= '\u2e80') return 1.25;
  if (face === 'code') return letter <= '~' ? 0.62 : 0.8;
  const width = /[ .,:·'ijltf]/.test(letter)
    ? 0.3
    : /[mwMW]/.test(letter)
      ? 0.9
      : /\p{Lu}/u.test(letter)
        ? 0.72
        : 0.57;
  return face === 'bold' ? width * 1.1 : width;
}

export function textWidth(text: string, face: TextLook['face']): number {
  let width = 0;
  for (const letter of text) width += letterWidth(letter, face);
  return width;
}

/** A code breaks anywhere, and other text at the space nearest its middle. */
function halves(text: string, face: TextLook['face']): string[] {
  const letters = [...text];
  const middle = Math.ceil(letters.length / 2);
  if (face === 'code') return [letters.slice(0, middle).join(''), letters.slice(middle).join('')];
  const distance = (at: number): number => Math.abs(at - text.length / 2);
  const [space] = [...text.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => distance(a) - distance(b));
  return space === undefined ? [text] : [text.slice(0, space), text.slice(space + 1)];
}

/** Shrinks the text to its box, on two lines when that leaves it clearly larger. */
export function fitText(raw: string, box: Box, look: TextLook): TextShape[] {
  const text = oneLine(raw);
  if (text === '') return [];
  const sizeOf = (lines: string[]): number =>
    Math.min(
      look.size,
      box.height / lines.length / LINE_HEIGHT,
      ...lines.map((line) => box.width / textWidth(line, look.face)),
    );
  const whole = sizeOf([text]);
  const split = whole < Math.min(look.size, 2.6) ? halves(text, look.face) : [text];
  const splitSize = sizeOf(split);
  const lines = splitSize > whole * 1.1 && (look.face === 'code' || splitSize >= LEAST_SIZE) ? split : [text];
  const size = Math.max(Math.floor(sizeOf(lines) * 20) / 20, look.face === 'code' ? 0 : LEAST_SIZE);
  const height = box.height / lines.length;
  return lines.map((line, row) => ({
    ...box,
    ...look,
    kind: 'text',
    text: line,
    size,
    height,
    y: box.y + row * height,
  }));
}

const OPPOSITE = { left: 'right', center: 'center', right: 'left' } as const;

export function mirrored(shape: Shape, cardWidth: number): Shape {
  const x = cardWidth - shape.x - shape.width;
  return shape.kind === 'text' ? { ...shape, x, align: OPPOSITE[shape.align] } : { ...shape, x };
}
