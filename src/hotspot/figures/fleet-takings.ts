import type { WallTime } from '@/routeros/values/wall-time';
import type { DayNote } from '@/storage/tables/day-notes';
import { dayOf } from '../days';
import type { Money } from '../money';

export interface RouterDay {
  note: DayNote;
  /** By that router's clock. */
  today: WallTime;
  /** Empty where none was chosen. */
  currency: string;
}

const ofItsDay = ({ takings, day }: DayNote): DayNote['takings'] =>
  takings.filter(([, at]) => dayOf(at) === day);

/** What was taken on the note's own day, which need not be today. */
export function amountNoted(note: DayNote): Money {
  return ofItsDay(note).reduce((sum, [, , amount]) => sum + amount, 0);
}

export interface FleetToday {
  /** Amounts with no currency are added to each other, and to nothing else. */
  sums: { currency: string; amount: Money }[];
  /** How many routers have been read today, and when the stalest of them was. */
  routers: number;
  readAt: number;
}

/** A taking that two routers hold counts once: one replaced the other, or it is one router that was saved twice. */
export function fleetToday(all: readonly RouterDay[]): FleetToday | undefined {
  const current = all
    .filter(({ note, today }) => note.day === today)
    .sort((a, b) => Number(a.currency === '') - Number(b.currency === ''));
  if (current.length === 0) return undefined;
  const sums = new Map<string, Money>();
  const counted = new Set<string>();
  for (const { note, currency } of current) {
    const own = ofItsDay(note).filter(([id, at]) => !counted.has(`${id} ${at}`));
    for (const [id, at] of own) counted.add(`${id} ${at}`);
    const code = currency.toUpperCase();
    sums.set(
      code,
      own.reduce((sum, [, , amount]) => sum + amount, sums.get(code) ?? 0),
    );
  }
  return {
    sums: [...sums].map(([currency, amount]) => ({ currency, amount })),
    routers: current.length,
    readAt: Math.min(...current.map(({ note }) => note.readAt)),
  };
}
