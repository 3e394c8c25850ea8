import { failedWith } from '@/routeros/failure';

export interface CannotEnforce {
  kind: 'cannot-enforce';
  reason:
    'scheduler-blocked' | 'flagged' | 'needs-rights' | 'clock-wrong' | 'self-test-failed' | 'newer-scripts';
  /** The router's own words, when it had any. */
  detail: string;
}

export const cannotEnforce = (reason: CannotEnforce['reason'], detail = ''): CannotEnforce => ({
  kind: 'cannot-enforce',
  reason,
  detail,
});

/** For a failure to write a scheduler entry. Throws any that is no refusal of that. */
export function whyNotScheduled(error: unknown): CannotEnforce {
  if (failedWith(error, 'forbidden')) return cannotEnforce('needs-rights');
  if (!failedWith(error, 'refused') || !error.message.includes('device-mode')) throw error;
  return cannotEnforce(error.message.includes('flagged') ? 'flagged' : 'scheduler-blocked');
}
