import { failedWith, RouterError } from '@/routeros/failure';

export interface BulkOptions {
  /** Stops before the next request. What was done stays done. */
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

/** Work on many users resolves even when it stops part-way, so that no result is lost. */
export interface BulkResult<Outcome> {
  /** One for each user asked for, in that order. */
  outcomes: Outcome[];
  /** What ended the work early. Cancelling is no error. */
  stoppedBy?: RouterError;
}

/** `pending` changed nothing on the router. `unknown` was sent, and the link failed before we could look. */
export type Unsettled = { state: 'pending' } | { state: 'unknown' } | { state: 'failed'; error: RouterError };

/** The router said no to this request only, so the work can go on with the next user. */
export function isRefusal(error: unknown): error is RouterError {
  return failedWith(error, 'refused', 'unsupported', 'not-found');
}

export async function untilStopped<Outcome>(
  outcomes: Outcome[],
  work: () => Promise<void>,
): Promise<BulkResult<Outcome>> {
  try {
    await work();
    return { outcomes };
  } catch (error) {
    if (error instanceof RouterError) return { outcomes, stoppedBy: error };
    throw error;
  }
}

/** For work on a single user: throws whatever kept it from being done. */
export function demandDone({
  outcomes: [outcome],
  stoppedBy,
}: BulkResult<{ state: 'done' | 'skipped' | 'gone' } | Unsettled>): void {
  if (outcome?.state === 'failed') throw outcome.error;
  if (stoppedBy || outcome?.state !== 'done') throw stoppedBy ?? new RouterError({ kind: 'not-found' });
}
