import type { TFunction } from 'i18next';
import type { Tone } from '@/ui/theme';
import type { Item } from './item-list';

const TONES = {
  online: 'good',
  waiting: 'warning',
  bypassed: 'info',
  allowed: 'good',
  blocked: 'danger',
  regular: 'neutral',
  disabled: 'neutral',
} satisfies Record<string, Tone>;

/** For hosts and for rules. */
export function stateBadge(t: TFunction<'devices'>, state: keyof typeof TONES): Item['badge'] {
  return { label: t(`states.${state}`), tone: TONES[state] };
}
