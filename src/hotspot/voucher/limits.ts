export const DATA_LIMITS = ['dataLimit', 'uploadLimit', 'downloadLimit'] as const;
export const LIMITS = ['timeLimit', ...DATA_LIMITS] as const;

/** All that a router can limit on a user: seconds online, and bytes in all and each way. 0 is no limit. */
export type Limits = Record<(typeof LIMITS)[number], number>;

export function limitsOf(source: Partial<Limits>): Limits {
  const { timeLimit = 0, dataLimit = 0, uploadLimit = 0, downloadLimit = 0 } = source;
  return { timeLimit, dataLimit, uploadLimit, downloadLimit };
}

export function hasLimits(source: Partial<Limits>): boolean {
  return LIMITS.some((limit) => source[limit]);
}

export function sameLimits(one: Partial<Limits>, other: Partial<Limits>): boolean {
  return LIMITS.every((limit) => (one[limit] ?? 0) === (other[limit] ?? 0));
}
