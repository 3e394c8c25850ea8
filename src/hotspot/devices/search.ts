import { readTypedMac } from '../input/typed-mac';
import { plainText, searchForm } from '../input/typed-text';

export interface Searchable {
  macAddress?: string;
  texts: readonly (string | undefined)[];
}

/** Finds any part of a text, and of a MAC address however its digits are separated. */
export function deviceSearch(typed: string): (item: Searchable) => boolean {
  const wanted = plainText(typed);
  const digits = (readTypedMac(typed)?.toLowerCase() ?? wanted).replace(/[\s:-]/g, '');
  return ({ macAddress = '', texts }) =>
    texts.some((text) => searchForm(text ?? '').includes(wanted)) ||
    (digits !== '' && macAddress.replaceAll(':', '').toLowerCase().includes(digits)) ||
    wanted === '';
}
