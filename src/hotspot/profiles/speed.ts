import { plainText, readDecimal, type InputProblem } from '../input/typed-text';

/** Bits per second, as the customer sees them. 0 is no limit. */
export interface Speed {
  download: number;
  upload: number;
  /** What follows the two rates on the router: burst settings, a priority, guaranteed rates. */
  extras: string;
}

const PREFIXES = ['', 'k', 'm', 'g'];
// The router holds a rate in 32 bits.
const FASTEST = 4_000_000_000;
// A small number with no unit was surely meant as megabits or kilobits.
const SLOWEST_BARE = 16_000;

const RATE = /^(\d{1,10}(?:\.\d+)?)([kmg]?)$/i;

function readRate(text: string): number | undefined {
  const [, amount, prefix = ''] = RATE.exec(text) ?? [];
  return amount ? Math.round(Number(amount) * 1000 ** PREFIXES.indexOf(prefix.toLowerCase())) : undefined;
}

/** The router counts from its own side, so the customer's upload comes first. One figure covers both ways. */
function readRates(text: string): Omit<Speed, 'extras'> | undefined {
  const [first = '', second = first] = text.split('/');
  const [upload, download] = [readRate(first), readRate(second)];
  return upload === undefined || download === undefined ? undefined : { download, upload };
}

/** Undefined for text that a router stored but cannot apply. */
export function readRateLimit(rateLimit: string): Speed | undefined {
  const [first, ...extras] = rateLimit.trim().split(/\s+/);
  const rates = readRates(first || '0');
  return rates && { ...rates, extras: extras.join(' ') };
}

export function writeRateLimit({ download, upload, extras }: Speed): string {
  if (download === 0 && upload === 0 && extras === '') return '';
  return `${writeRate(upload)}/${writeRate(download)} ${extras}`.trim();
}

function writeRate(bits: number): string {
  if (bits === 0 || bits % 1000 !== 0) return String(bits);
  return bits % 1_000_000 === 0 ? `${bits / 1_000_000}M` : `${bits / 1000}k`;
}

/** The burst rate that a speed passes, if any. The router could make no queue for such a customer. */
export function burstExceeded(speed: Speed, way: 'download' | 'upload'): number | undefined {
  const burst = readRates(speed.extras.split(' ')[0] ?? '')?.[way];
  return burst && (speed[way] === 0 || speed[way] > burst) ? burst : undefined;
}

/** Bits per second from `2M`, `512k` or `1,5 Mbps`. Empty is 0. */
export function readTypedSpeed(text: string): number | InputProblem {
  // A capital B per second is bytes to some people and bits to others.
  if (/B\/s|Bps|byte/.test(text)) return 'ambiguous';
  const plain = plainText(text);
  if (/^0*$/.test(plain)) return 0;
  const parts = /^(\d{1,12}(?:[.,]\d{1,6})?)\s*([kmg]?)(b(?:its?)?(?:ps|\/s)?)?$/.exec(plain);
  if (!parts) return 'unreadable';
  const [, amount = '', prefix = '', unit] = parts;
  if (!prefix && !unit && !(Number(amount) >= SLOWEST_BARE)) return 'needs-unit';
  const count = readDecimal(amount);
  if (count === 'ambiguous') return count;
  const bits = count * 1000 ** PREFIXES.indexOf(prefix);
  if (bits > FASTEST) return 'too-large';
  // A fraction of a bit must not turn into "no limit".
  return bits > 0 ? Math.max(1, Math.round(bits)) : 0;
}

/** Text for a field that `readTypedSpeed` reads back unchanged. */
export function typedSpeed(bits: number): string {
  if (bits === 0) return '';
  return bits % 1000 === 0 ? writeRate(bits) : `${bits} bps`;
}

/** For routers that take no empty rate limit. */
export const NO_RATE_LIMIT = '0/0';
