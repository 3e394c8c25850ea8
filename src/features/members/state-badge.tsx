import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberState } from '@/hotspot/members/member';
import { Badge } from '@/ui/controls/badge';
import type { Tone } from '@/ui/theme';

export const STATE_TONES = {
  paid: 'good',
  'due-soon': 'info',
  overdue: 'warning',
  suspended: 'danger',
} satisfies Record<MemberState, Tone>;

export function StateBadge({ state }: { state: MemberState }): ReactNode {
  const { t } = useTranslation('members');
  return <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} />;
}
