import type { Session } from '@/routeros/menus/sessions';
import { sessionKey } from './disconnect';

export interface LiveSession extends Session {
  key: string;
  /** Bits per second. Undefined until the session has been read twice. */
  speed: { up: number; down: number } | undefined;
}

export interface SessionReading {
  /** By the phone's clock. */
  at: number;
  sessions: LiveSession[];
}

/** Over less, the link's own delay would swamp the result. Over more, it would no longer be live. */
const SPAN_SECONDS = { least: 1, most: 120 };

/** Speeds from how far each session's counters have moved since the reading before. */
export function withSpeeds(all: readonly Session[], at: number, before?: SessionReading): SessionReading {
  const earlier = new Map(before?.sessions.map((session) => [session.key, session]));
  const seconds = before ? (at - before.at) / 1000 : 0;
  return {
    at,
    sessions: all.map((session) => {
      const key = sessionKey(session);
      const was = earlier.get(key);
      return { ...session, key, speed: was && speedSince(was, session, seconds) };
    }),
  };
}

function speedSince(was: LiveSession, now: Session, phoneSeconds: number): LiveSession['speed'] {
  const up = now.uploaded - was.uploaded;
  const down = now.downloaded - was.downloaded;
  const routerSeconds = now.uptime - was.uptime;
  const loggedInAgain = up < 0 || down < 0 || routerSeconds < 0;
  // A late reply shortens the phone's span. The router's own is in whole seconds.
  const seconds = Math.max(phoneSeconds, routerSeconds - 1);
  if (loggedInAgain || seconds > SPAN_SECONDS.most) return undefined;
  return seconds < SPAN_SECONDS.least ? was.speed : { up: (up * 8) / seconds, down: (down * 8) / seconds };
}
