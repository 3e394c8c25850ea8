import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSessions } from '@/connection/router-data';
import { arrange, type SessionOrder } from '@/hotspot/sessions/order';
import { withSpeeds, type LiveSession, type SessionReading } from '@/hotspot/sessions/speeds';
import type { Session } from '@/routeros/menus/sessions';
import { useSettings } from '@/ui/hooks/stored';

interface LiveSessions {
  query: UseQueryResult<Session[]>;
  sessions: LiveSession[];
  order: SessionOrder;
  /** Rows move only here: a poll changes their figures and leaves them in place. */
  sortBy: (order: SessionOrder) => void;
}

export function useLiveSessions(): LiveSessions {
  const query = useSessions(useSettings().activePollSec);
  const [order, setOrder] = useState<SessionOrder>('newest');
  const [reading, setReading] = useState<SessionReading>({ at: 0, sessions: [] });

  if (query.data && query.dataUpdatedAt !== reading.at) {
    const { at, sessions } = withSpeeds(query.data, query.dataUpdatedAt, reading);
    // After a time away, or once the first speeds are in for a list sorted by them, the old order is no guide.
    const hadSpeeds = reading.sessions.some(({ speed }) => speed);
    const continues = sessions.some(({ speed }) => speed) && (hadSpeeds || order !== 'speed');
    setReading({ at, sessions: arrange(sessions, order, continues ? reading.sessions : []) });
  }

  return {
    query,
    sessions: reading.sessions,
    order,
    sortBy(chosen) {
      setOrder(chosen);
      setReading((last) => ({ ...last, sessions: arrange(last.sessions, chosen) }));
    },
  };
}
