import type { Tone } from '@/ui/theme';

/** For hosts and for rules. */
export const STATE_TONES = {
  online: 'good',
  waiting: 'warning',
  bypassed: 'info',
  allowed: 'good',
  blocked: 'danger',
  regular: 'neutral',
  disabled: 'neutral',
} satisfies Record<string, Tone>;
