import { encode } from 'uqr';

export interface Qr {
  /** Modules along one side, with the blank margin that scanners need. */
  size: number;
  /** An SVG path to stroke one unit wide. */
  path: string;
}

/** Any mask is valid, and scoring all eight is most of the work of a sheet. */
const MASK = 2;

export function drawQr(text: string): Qr {
  const { data, size } = encode(text, { ecc: 'M', border: 4, maskPattern: MASK });
  return { size, path: data.map(rowPath).join('') };
}

function rowPath(modules: boolean[], row: number): string {
  let path = '';
  let pen = 0;
  for (let start = modules.indexOf(true); start >= 0; start = modules.indexOf(true, pen)) {
    const end = modules.indexOf(false, start);
    path += `${path ? `m${start - pen} 0` : `M${start} ${row}.5`}h${end - start}`;
    pen = end;
  }
  return path;
}
