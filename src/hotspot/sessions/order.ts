import type { LiveSession } from './speeds';

type Compare = (one: LiveSession, other: LiveSession) => number;

const dataUsed = ({ uploaded, downloaded }: LiveSession): number => uploaded + downloaded;
const rate = ({ speed }: LiveSession): number => (speed ? speed.up + speed.down : 0);
const timeLeft = (session: LiveSession): number => session.timeLeft ?? Number.MAX_SAFE_INTEGER;
const byData: Compare = (one, other) => dataUsed(other) - dataUsed(one);

const COMPARISONS = {
  newest: (one, other) => one.uptime - other.uptime,
  data: byData,
  speed: (one, other) => rate(other) - rate(one) || byData(one, other),
  ending: (one, other) => timeLeft(one) - timeLeft(other),
} satisfies Record<string, Compare>;

export type SessionOrder = keyof typeof COMPARISONS;

export const SESSION_ORDERS = Object.keys(COMPARISONS) as SessionOrder[];

/** Sessions that were `placed` before keep their order, so that a poll moves none. Others follow them. */
export function arrange(
  all: readonly LiveSession[],
  order: SessionOrder,
  placed: readonly LiveSession[] = [],
): LiveSession[] {
  const places = new Map(placed.map(({ key }, place) => [key, place]));
  const placeOf = ({ key }: LiveSession): number => places.get(key) ?? placed.length;
  return [...all].sort((one, other) => placeOf(one) - placeOf(other) || COMPARISONS[order](one, other));
}
