/** The narrow signs of Unicode's CLDR. */
const TABLE = `AFN ؋, AMD ֏, AOA Kz, ARS $, AUD $, AZN ₼, BAM KM, BBD $, BDT ৳, BMD $, BND $, BOB Bs, BRL R$,
BSD $, BWP P, BZD $, CAD $, CLP $, CNY ¥, COP $, CRC ₡, CUP $, CZK Kč, DKK kr, DOP $, EGP E£,
EUR €, FJD $, FKP £, GBP £, GEL ₾, GHS GH₵, GIP £, GNF FG, GTQ Q, GYD $, HKD $, HNL L, HUF Ft,
IDR Rp, ILS ₪, INR ₹, ISK kr, JMD $, JPY ¥, KGS ⃀, KHR ៛, KMF CF, KPW ₩, KRW ₩, KYD $, KZT ₸,
LAK ₭, LBP L£, LKR Rs, LRD $, MGA Ar, MMK K, MNT ₮, MUR Rs, MXN $, MYR RM, NAD $, NGN ₦, NIO C$,
NOK kr, NPR Rs, NZD $, PHP ₱, PKR Rs, PLN zł, PYG ₲, RON lei, RUB ₽, RWF RF, SBD $, SEK kr, SGD $,
SHP £, SRD $, SSP £, STN Db, SYP £, THB ฿, TOP T$, TRY ₺, TTD $, TWD $, UAH ₴, USD $, UYU $, VND ₫,
XAF FCFA, XCD $, XCG Cg., XOF F\u202fCFA, XPF CFPF, ZAR R, ZMW ZK`;

const SIGNS = new Map(TABLE.split(/,\s/).map((entry) => [entry.slice(0, 3), entry.slice(4)]));

/** Hermes ignores `narrowSymbol`, and writes `NGN 5,000` wherever the naira is foreign. This makes that `₦5,000`. */
export function withSign(amount: string, currency: string): string {
  const sign = SIGNS.get(currency);
  if (!sign) return amount;
  // Only a letter needs a space before the digits.
  const gap = /\p{L}$/u.test(sign) ? '' : '(?:\\s(?=\\p{N}))?';
  return amount.replace(new RegExp(currency + gap, 'u'), () => sign);
}
