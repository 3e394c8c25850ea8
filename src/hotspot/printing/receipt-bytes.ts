import { Buffer } from 'buffer';
import { drawLine } from './line-picture';
import type { Picture } from './picture';
import type { Roll } from './receipt';
import { CELL, dotsAcross, type Strip, type TextStrip } from './receipt-layout';

// The few ESC/POS commands that even the cheapest printers share.

const [LF, DLE, ESC, GS] = [0x0a, 0x10, 0x1b, 0x1d];
/** Resets it, picks the American `#`, `$` and `@` over a factory's own, and centres what follows. */
const START = [ESC, 0x40, ESC, 0x52, 0, ESC, 0x61, 1];
/** Feeds the last line past the blade, and cuts where there is a cutter. */
const END = [LF, LF, LF, LF, GS, 0x56, 1];
/** Taller or larger pictures overflow a small printer, which then prints their dots as letters. */
const BAND = { rows: 128, bytes: 2048 };
/** After `DLE`, a printer obeys these even inside a picture: one of them switches it off. */
const REAL_TIME = [0x04, 0x05, 0x14];

/** A printer that lost its link inside a picture takes what comes next as the rest. This fills it with blanks. */
export const FINISH_PICTURE = Uint8Array.from([...new Uint8Array(BAND.bytes), ...END]);

function packed({ width, height, dots }: Picture, rowBytes: number): Uint8Array {
  const bytes = new Uint8Array(rowBytes * height);
  for (let dot = dots.indexOf(1); dot >= 0; dot = dots.indexOf(1, dot + 1)) {
    const x = dot % width;
    const at = Math.floor(dot / width) * rowBytes + (x >> 3);
    bytes[at] = (bytes[at] ?? 0) | (0x80 >> (x & 7));
  }
  // One dot more makes it no command.
  return bytes.map((byte, at) => (byte === DLE && REAL_TIME.includes(bytes[at + 1] ?? 0) ? 0x18 : byte));
}

/** `ESC J` */
function feed(rows: number): Uint8Array[] {
  return rows > 0 ? [Uint8Array.of(ESC, 0x4a, Math.min(rows, 0xff))] : [];
}

/** `GS v 0` for each band. Blank rows above and below are fed instead, since Bluetooth is slow. */
function pictureCommands(picture: Picture): Uint8Array[] {
  const rowBytes = Math.ceil(picture.width / 8);
  const top = Math.max(0, Math.floor(picture.dots.indexOf(1) / picture.width));
  const bottom = Math.floor(picture.dots.lastIndexOf(1) / picture.width) + 1;
  const bytes = packed(picture, rowBytes).subarray(top * rowBytes, bottom * rowBytes);
  const bandBytes = rowBytes * Math.min(BAND.rows, Math.floor(BAND.bytes / rowBytes));
  const commands: Uint8Array[] = [];
  for (let start = 0; start < bytes.length; start += bandBytes) {
    const band = bytes.subarray(start, start + bandBytes);
    commands.push(Uint8Array.of(GS, 0x76, 0x30, 0, rowBytes, 0, band.length / rowBytes, 0), band);
  }
  return [...feed(top), ...commands, ...feed(picture.height - bottom)];
}

function textCommands({ words, bold, scale }: TextStrip, room: number): Uint8Array[] {
  const at = (side: string): string => words.find(({ align }) => align === side)?.text ?? '';
  const text = at('center') || at('left').padEnd(room / CELL.width - at('right').length) + at('right');
  const look = Uint8Array.of(ESC, 0x45, bold ? 1 : 0, GS, 0x21, scale === 2 ? 0x11 : 0);
  return [look, Buffer.from(`${text}\n`, 'latin1')];
}

export function receiptBytes(strips: readonly Strip[], roll: Roll): Uint8Array {
  const room = dotsAcross(roll);
  const commands = strips.flatMap((strip) => {
    if (strip.kind === 'picture') return pictureCommands(strip.picture);
    return strip.drawn ? pictureCommands(drawLine(strip, room)) : textCommands(strip, room);
  });
  return Buffer.concat([Uint8Array.from(START), ...commands, Uint8Array.of(GS, 0x21, 0, ...END)]);
}
