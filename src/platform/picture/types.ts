export interface Size {
  width: number;
  height: number;
}

export interface Pixels extends Size {
  /** Red, green, blue and opacity for each pixel, in rows from the top. */
  rgba: ArrayLike<number>;
}

/** Scales a PNG or JPEG, given as a data URL, to fit the box. The system does it: JavaScript would take minutes for a photo. */
export type ReadPixels = (url: string, box: Size) => Promise<Pixels>;

export function fitted({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
