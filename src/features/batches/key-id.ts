import { Buffer } from 'buffer';

/** A batch or a seller in an address. Their keys hold free text, such as `/` and `%`. */
export function idOfKey(key: string): string {
  return Buffer.from(key).toString('hex');
}

export function keyOfId(id: string): string {
  return Buffer.from(id, 'hex').toString();
}
