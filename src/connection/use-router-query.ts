import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, useCallback, useContext } from 'react';
import type { Run } from '@/routeros/command';
import { CoveredContext } from '@/ui/overlays/covered';
import { useConnection, useHealth, type Connection } from './connection';
import { connectionFailure, needsOperator } from './health';

export interface Options<Data> {
  key: QueryKey;
  read: (run: Run) => Promise<Data>;
  /** Never for a big table. */
  pollSeconds?: number;
  /** How long a screen that comes into view may use the last reply. By default it reads again. */
  freshSeconds?: number;
  enabled?: boolean;
  /** Goes on while another of the app's screens is in front. */
  outOfView?: boolean;
  /** Off for big tables, where comparing replies to keep unchanged rows costs more than it saves. */
  structuralSharing?: boolean;
}

type Way = Pick<Connection, 'run' | 'health'>;

const RETRY_SECONDS = 5;

/** While it is true, nothing inside reads from the router. */
export const HoldReads = createContext(false);

/** Reads from the open router while the screen is in view, and reports how the link is doing. */
export function useRouterQuery<Data>(options: Options<Data>): UseQueryResult<Data> {
  const { key, pollSeconds, freshSeconds = 0, enabled = true, structuralSharing = true } = options;
  const connection = useConnection();
  const stopped = useHealth(needsOperator);
  const focused = useIsFocused() || options.outOfView === true;
  const covered = useContext(CoveredContext);
  const held = useContext(HoldReads);

  return useQuery({
    queryKey: key,
    queryFn: () => readAndReport(connection, options),
    enabled: enabled && focused && !covered && !held,
    staleTime: freshSeconds * 1000,
    structuralSharing,
    retryOnMount: !stopped,
    refetchOnWindowFocus: !stopped,
    refetchInterval({ state }) {
      const seconds = pollSeconds ?? (connectionFailure(state.error) && RETRY_SECONDS);
      return seconds && !stopped ? seconds * 1000 : false;
    },
  });
}

/** Starts a screen's read at the tap that opens it, so that the link works while the screen is being built. */
export function useReadAhead(options: Options<unknown>): () => void {
  const connection = useConnection();
  const queries = useQueryClient();
  return () => readAhead(connection, queries, options);
}

export function readAhead(way: Way, queries: QueryClient, options: Options<unknown>): void {
  if (needsOperator(way.health.current())) return;
  void queries.prefetchQuery({
    queryKey: options.key,
    queryFn: () => readAndReport(way, options),
    staleTime: (options.freshSeconds ?? 0) * 1000,
    structuralSharing: options.structuralSharing,
  });
}

async function readAndReport<Data>(
  { run, health: health }: Way,
  { key, read, pollSeconds }: Options<Data>,
): Promise<Data> {
  const priority = pollSeconds ? 'poll' : 'action';
  try {
    return await read(async (command, runOptions) => {
      const rows = await run(command, { priority, ...runOptions });
      health.answered();
      return rows;
    });
  } catch (error) {
    const failure = connectionFailure(error);
    if (failure) health.missed(JSON.stringify(key), failure);
    throw error;
  }
}

/** Reads everything in view again. A read that is under way is left to finish. */
export function useRefreshAll(): () => Promise<void> {
  const queries = useQueryClient();
  return useCallback(() => queries.refetchQueries({ type: 'active' }, { cancelRefetch: false }), [queries]);
}
