/** Whole thousandths of the currency's unit, so that sums are exact in every currency. */
export type Money = number;

export const MONEY_UNIT = 1000;

/** A price as routers hold it: digits, with a dot before any decimals. */
export function readMoney(text: string): Money | undefined {
  const parts = /^(\d{1,11})(?:\.(\d{1,3})0*)?$/.exec(text.trim());
  return parts ? Number(parts[1]) * MONEY_UNIT + Number((parts[2] ?? '').padEnd(3, '0')) : undefined;
}

export function writeMoney(amount: Money): string {
  const decimals = String(amount % MONEY_UNIT)
    .padStart(3, '0')
    .replace(/0+$/, '');
  const whole = String(Math.floor(amount / MONEY_UNIT));
  return decimals ? `${whole}.${decimals}` : whole;
}
