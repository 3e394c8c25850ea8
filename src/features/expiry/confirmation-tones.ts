import type { Confirmation } from '@/hotspot/expiry/confirmation';
import type { Tone } from '@/ui/theme';

export const CONFIRMATION_TONES = {
  confirmed: 'good',
  unconfirmed: 'neutral',
  failing: 'danger',
} satisfies Record<Confirmation, Tone>;
