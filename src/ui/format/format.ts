import type { TFunction } from 'i18next';
import { MONEY_UNIT, type Money } from '@/hotspot/money';
import { remembered } from '@/lib/remembered';
import { durationParts } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { withSign } from './currency-sign';

export interface Format {
  number(value: number): string;
  /** From 0 to 100. */
  percent(value: number): string;
  bytes(count: number): string;
  bitRate(bitsPerSecond: number): string;
  /** The largest parts, two unless told otherwise: `3d 4h`. */
  duration(seconds: number, parts?: number): string;
  money(amount: Money, currency: string): string;
  /** A router's time, as its own clock showed it. */
  wallTime(at: WallTime, style?: TimeStyle): string;
  /** The phone's time, in milliseconds. */
  phoneTime(at: number, style?: TimeStyle): string;
}

const TIME_STYLES = {
  full: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'narrow' },
  minute: { hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type TimeStyle = keyof typeof TIME_STYLES;

const BYTE_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB'];

export function currencyDecimals(currency: string): number {
  if (!currency) return 2;
  return (
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2
  );
}

export function createFormat(locale: string, t: TFunction): Format {
  // Building an Intl formatter costs far more than using one, and lists format on every row.
  const numbers = remembered((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
  const times = remembered(
    (options: Intl.DateTimeFormatOptions) =>
      // Routers keep this calendar, whichever one the region prefers.
      new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory' }),
  );
  const number = (value: number): string => numbers({}).format(value);
  const oneDecimal = (value: number): string =>
    numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 }).format(value);

  return {
    number,
    percent: (value) => numbers({ style: 'percent' }).format(value / 100),
    bytes(count) {
      let power = 0;
      // Rounding must not show 1,024.0 of a unit.
      while (power < BYTE_UNITS.length - 1 && count / 1024 ** power >= 1023.95) power++;
      return `${power === 0 ? number(count) : oneDecimal(count / 1024 ** power)} ${BYTE_UNITS[power]}`;
    },
    bitRate: (bits) => (bits < 999_950 ? `${oneDecimal(bits / 1e3)} kbps` : `${oneDecimal(bits / 1e6)} Mbps`),
    duration(seconds, parts = 2) {
      const shown = seconds >= 1 ? durationParts(Math.floor(seconds)).slice(0, parts) : [[0, 's'] as const];
      return shown.map(([count, unit]) => t(`units.${unit}`, { amount: number(count) })).join(' ');
    },
    money(amount, currency) {
      const style = currency
        ? ({ style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const)
        : {};
      const minimumFractionDigits = amount % MONEY_UNIT === 0 ? 0 : 2;
      const written = numbers({ ...style, minimumFractionDigits, maximumFractionDigits: 3 });
      return withSign(written.format(amount / MONEY_UNIT), currency);
    },
    wallTime: (at, style = 'full') => times({ ...TIME_STYLES[style], timeZone: 'UTC' }).format(at * 1000),
    phoneTime: (at, style = 'full') => times(TIME_STYLES[style]).format(at),
  };
}
