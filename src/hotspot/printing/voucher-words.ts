import type { Colour } from '../colours';

export interface Labelled {
  label: string;
  value: string;
}

/** A voucher in the customer's language. What it lacks is empty. */
export interface VoucherWords {
  title: string;
  /** The code, or a name and a password. */
  login: Labelled[];
  plan: string;
  colour: Colour | undefined;
  terms: string[];
  price: string;
  /** Its running number. */
  number: string;
  /** The Wi-Fi network to join. */
  network: string;
  /** The operator's own words. */
  ownLine: string;
  /** The login page, for typing. */
  where: string;
  /** What the QR code holds. */
  link: string | undefined;
}

/** Users' text without line breaks, control bytes or marks that would reorder what follows. */
export function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').replace(/[\u202a-\u202e\u2066-\u2069]/g, '');
}
