import { readMoney, writeMoney, type Money } from '../money';
import { plainText, readDecimal, type InputProblem } from './typed-text';

const GROUPED = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{1,3}))?$/;

/**
 * A price as people write it: `5000`, `5,000`, `5.000`, `0,25`, `1 200.50`. Empty is 0.
 * Three digits after a lone separator are thousands, except in a currency with three decimals.
 */
export function readTypedMoney(text: string, currencyDecimals: number): Money | InputProblem {
  const plain = plainText(text);
  if (plain === '') return 0;
  if (currencyDecimals === 3 && readDecimal(plain) === 'ambiguous') return 'ambiguous';
  const [, whole, , decimals = '0'] = GROUPED.exec(plain) ?? [];
  const dotted = whole ? `${whole.replace(/\D/g, '')}.${decimals}` : plain.replace(',', '.');
  return readMoney(dotted.replace(/^\./, '0.')) ?? (/^\d{12}/.test(dotted) ? 'too-large' : 'unreadable');
}

/** A fourth decimal keeps `1.250` from being read back as a thousand and more. */
export function typedMoney(amount: Money): string {
  return amount === 0 ? '' : writeMoney(amount).replace(/\.\d{3}$/, '$&0');
}
