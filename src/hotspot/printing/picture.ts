/** Black and white, as a receipt printer draws. `dots` has a 1 or a 0 for each, in rows from the top. */
export interface Picture {
  width: number;
  height: number;
  dots: Uint8Array;
}

export function drawPicture(
  width: number,
  height: number,
  inked: (x: number, y: number) => unknown,
): Picture {
  const dots = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) dots[y * width + x] = inked(x, y) ? 1 : 0;
  return { width, height, dots };
}

export function enlarged({ width, height, dots }: Picture, times: number): Picture {
  return drawPicture(
    width * times,
    height * times,
    (x, y) => dots[Math.floor(y / times) * width + Math.floor(x / times)],
  );
}

/** An SVG path to stroke one unit wide. */
export function picturePath({ width, height, dots }: Picture): string {
  let path = '';
  for (let y = 0; y < height; y++) {
    const row = dots.subarray(y * width, (y + 1) * width);
    for (let pen = 0, start = row.indexOf(1); start >= 0; start = row.indexOf(1, pen)) {
      const blank = row.indexOf(0, start);
      const end = blank < 0 ? width : blank;
      path += `${pen > 0 ? `m${start - pen} 0` : `M${start} ${y}.5`}h${end - start}`;
      pen = end;
    }
  }
  return path;
}

/** The order in which the dots of a 4 by 4 square fill as a grey darkens. */
const SCREEN = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];
/** As shares of the darkest colour. Lighter than the first is paper, and darker than the second is solid. */
const [PAPER, SOLID] = [0.12, 0.75];

/** On white paper. The darkest colour becomes black, so that a pale logo shows too. */
export function inBlackAndWhite(width: number, height: number, rgba: ArrayLike<number>): Picture {
  const darkness = Array.from({ length: width * height }, (_, dot) => {
    const channel = (index: number): number => (rgba[dot * 4 + index] ?? 0) / 255;
    return (1 - 0.3 * channel(0) - 0.59 * channel(1) - 0.11 * channel(2)) * channel(3);
  });
  const darkest = darkness.reduce((most, one) => Math.max(most, one), PAPER);
  return drawPicture(width, height, (x, y) => {
    const grey = ((darkness[y * width + x] ?? 0) / darkest - PAPER) / (SOLID - PAPER);
    return grey * SCREEN.length > (SCREEN[(y % 4) * 4 + (x % 4)] ?? 0);
  });
}
