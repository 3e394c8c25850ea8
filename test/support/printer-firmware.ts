import jsQR from 'jsqr';

const [LF, DLE] = [0x0a, 0x10];
/** The other commands take one byte. */
const RESET = '1b40';
const BUFFER_BYTES = 4096;
const QUIET_ZONE = 16;

/** Reads a QR code from rows of `0` and `1`, as a camera would from the paper. */
function scanRows(rows) {
  const [width, height] = [rows[0].length + 2 * QUIET_ZONE, rows.length + 2 * QUIET_ZONE];
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  rows.forEach((row, y) =>
    [...row].forEach((dot, x) => {
      const at = ((y + QUIET_ZONE) * width + x + QUIET_ZONE) * 4;
      if (dot === '1') pixels.fill(0, at, at + 3);
    }),
  );
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

/**
 * An ESC/POS printer with the faults that cheap ones are reported to have. It has no code page but ASCII, starts with
 * `¥` in place of `$`, knows no QR command, has a small buffer, and obeys real-time commands inside a picture.
 * What would spoil a receipt throws.
 *
 * `receipts` gets a `{ lines, pictures, qr }` for each cut: a picture is `[picture]` among the lines, and rows of `0` and `1`.
 * `answers` lists the questions that it knows. It stops during the receipt after `paperFor` or `diesAfter` whole ones.
 */
export function cheapPrinter({
  dots = 576,
  answers = ['paper', 'printed'],
  paperFor = Infinity,
  diesAfter = Infinity,
} = {}) {
  const printer = { receipts: [], paperFor, diesAfter, dead: false, take };
  let [lines, pictures, text] = [[], [], ''];
  let [american, letterDots] = [false, 12];
  const replies = [];
  let [recent, fed, stopped] = [[], false, false];
  const outOfPaper = () => printer.receipts.length >= printer.paperFor;

  function* picture() {
    if (text !== '') throw new Error('A picture must start a line');
    const [, , rowBytes, wide, height, tall] = [yield, yield, yield, yield, yield, yield];
    if (wide || rowBytes * 8 > dots) throw new Error('The picture is wider than the paper');
    if (tall || rowBytes * height > BUFFER_BYTES) throw new Error('The picture overflows the buffer');
    const rows = [];
    while (rows.length < height) {
      let row = '';
      while (row.length < rowBytes * 8) row += (yield).toString(2).padStart(8, '0');
      rows.push(row);
    }
    // Bands of one width join up on the paper.
    if (!fed && lines.at(-1) === '[picture]' && pictures.at(-1)[0].length === rows[0].length)
      pictures.at(-1).push(...rows);
    else
      [lines, pictures] = [
        [...lines, '[picture]'],
        [...pictures, rows],
      ];
    fed = false;
  }

  function cut() {
    const qr = pictures
      .filter((rows) => rows.length > 100)
      .map(scanRows)
      .find(Boolean);
    if (lines.length > 0 && !outOfPaper()) printer.receipts.push({ lines, pictures, qr });
    [lines, pictures] = [[], []];
  }

  function endLine() {
    if (text.length * letterDots > dots) throw new Error(`"${text}" is wider than the paper`);
    if (text.trim() !== '') lines.push(american ? text : text.replaceAll('$', '¥'));
    text = '';
  }

  const commands = {
    [RESET]: () => ([american, letterDots, text] = [false, 12, '']),
    '1b52': (set) => (american = set === 0),
    '1b45': () => {},
    '1b4a': () => (fed = true),
    '1b61': () => {},
    '1d21': (size) => (letterDots = 12 * (1 + (size >> 4))),
    '1d56': () => cut(),
    '1d72': () => answers.includes('printed') && !stopped && replies.push(0),
  };

  function* interpret() {
    for (;;) {
      const byte = yield;
      if (byte === 0x1b || byte === 0x1d) {
        const name = Buffer.of(byte, yield).toString('hex');
        if (name === '1d76') yield* picture();
        else if (name in commands) commands[name](name === RESET ? undefined : yield);
        else throw new Error(`Unknown command ${name}`);
      } else if (byte === LF) endLine();
      else if (byte >= 0x7f) throw new Error('Each printer shows another letter for a byte past ASCII');
      else if (byte >= 0x20) text += String.fromCharCode(byte);
      else if (![0, DLE, 0x04].includes(byte)) throw new Error(`Unexpected control byte ${byte}`);
    }
  }
  const interpreter = interpret();
  interpreter.next();

  /** Returns what the printer answers. */
  function take(bytes) {
    for (const byte of bytes) {
      const printing = lines.length > 0;
      printer.dead = printing && printer.receipts.length >= printer.diesAfter;
      stopped = outOfPaper() && (stopped || printing || printer.paperFor === 0);
      if (printer.dead) break;
      recent = [...recent.slice(-2), byte];
      if (recent[0] === DLE && [0x05, 0x14].includes(recent[1]))
        throw new Error('A real-time command was obeyed');
      if (recent[0] === DLE && recent[1] === 0x04 && answers.includes('paper'))
        replies.push(stopped ? 0x7e : 0x12);
      interpreter.next(byte);
    }
    return Buffer.from(replies.splice(0));
  }
  return printer;
}
