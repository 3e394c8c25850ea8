import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VoucherStatus } from '@/hotspot/voucher/status';
import { Badge } from '@/ui/controls/badge';
import type { Tone } from '@/ui/theme';

const TONES = {
  unused: 'info',
  member: 'info',
  'in-use': 'good',
  online: 'good',
  finished: 'neutral',
  disabled: 'neutral',
  overdue: 'danger',
  'never-stamped': 'warning',
  'damaged-stamp': 'warning',
  unreadable: 'warning',
} satisfies Record<string, Tone>;

type State = keyof typeof TONES;

interface Props {
  status: VoucherStatus;
  disabled: boolean;
  member?: boolean;
}

function stateOf({ status, disabled, member }: Props): State {
  if (member && !disabled) return 'member';
  if (status.problem === 'overdue' || status.problem === 'unreadable') return status.problem;
  // Disabling a user may leave its session running.
  if (disabled && !status.online) return 'disabled';
  if (status.stage === 'finished' && !status.online) return 'finished';
  return status.problem ?? (status.online ? 'online' : status.stage);
}

/** The one word that matters most about a user. */
export function StatusBadge(props: Props): ReactNode {
  return <StateBadge state={stateOf(props)} online={props.status.online} />;
}

const StateBadge = memo(function StateBadge({ state, online }: { state: State; online: boolean }): ReactNode {
  const { t } = useTranslation('users');
  return <Badge label={t(`status.${state}`)} tone={TONES[state]} icon={online ? 'wifi' : undefined} />;
});
