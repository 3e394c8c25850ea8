import { plainText } from '@/hotspot/input/typed-text';

/** ISO 4217. Hermes cannot list them. */
const CODES = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD
HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD
MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR
RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH
UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s/);

export interface Currency {
  code: string;
  name: string;
}

/** Hermes has no `Intl.DisplayNames`, so the name is cut out of a written amount. */
export function currencyName(code: string, language: string): string {
  const options = { style: 'currency', currencyDisplay: 'name', minimumFractionDigits: 0 } as const;
  // With its region, Turkish gains the code too. Without, only a sign before some amounts.
  const one = new Intl.NumberFormat(language.split('-')[0], { ...options, currency: code }).format(1);
  const [before = '', after = ''] = one.split(/\p{N}+/u).map((part) => part.trim());
  return after || before;
}

export function listCurrencies(language: string): Currency[] {
  return CODES.map((code) => ({ code, name: currencyName(code, language) }));
}

const searchable = (text: string): string => plainText(text).normalize('NFD').replace(/\p{M}/gu, '');

/** Three letters that match nothing are taken as a code newer than the list. */
export function findCurrencies(all: readonly Currency[], typed: string): Currency[] {
  const wanted = searchable(typed);
  const code = wanted.toUpperCase();
  const exact = all.filter((currency) => currency.code === code);
  const others = all.filter(
    (currency) => currency.code !== code && searchable(`${currency.code} ${currency.name}`).includes(wanted),
  );
  const found = [...exact, ...others];
  return found.length === 0 && /^[A-Z]{3}$/.test(code) ? [{ code, name: code }] : found;
}
