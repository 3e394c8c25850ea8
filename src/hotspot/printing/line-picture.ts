import { Buffer } from 'buffer';
import { enlarged, type Picture } from './picture';
import { INK_MARGIN, widthOf, type TextStrip } from './receipt-layout';
import { GLYPH_HEIGHT, glyphOf } from './receipt-letters';
import { setLine } from './set-line';

/** Centred words get a picture no wider than themselves, since Bluetooth is slow. */
export function drawLine({ words, scale, bold }: TextStrip, room: number): Picture {
  const width = words[0]?.align === 'center' ? widthOf(words[0].text, true) : room;
  const dots = new Uint8Array(width * GLYPH_HEIGHT);
  const stroke = bold && scale === 1 ? 2 : 1;
  for (const { text, align, rightToLeft } of words) {
    let pen = INK_MARGIN + (align === 'right' ? width - widthOf(text, true) : 0);
    for (const { letter, form } of setLine(text, rightToLeft)) {
      const { advance, offset, dots: columns } = glyphOf(letter, form);
      Buffer.from(columns, 'base64').forEach((byte, index) => {
        for (let bit = 0; byte > 0 && bit < 8; bit++) {
          const dot = index * 8 + bit;
          const at = (dot % GLYPH_HEIGHT) * width + pen + offset + Math.floor(dot / GLYPH_HEIGHT);
          if (byte & (0x80 >> bit)) dots.fill(1, at, at + stroke);
        }
      });
      pen += advance;
    }
  }
  return enlarged({ width, height: GLYPH_HEIGHT, dots }, scale);
}
