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
