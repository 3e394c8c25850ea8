import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import type { ExpiryCheck } from '@/hotspot/expiry/check';
import type { Profile } from '@/routeros/menus/profiles';
import { Badge } from '@/ui/controls/badge';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { CONFIRMATION_TONES } from './confirmation-tones';

const TONES = {
  ...CONFIRMATION_TONES,
  broken: 'danger',
  theirs: 'info',
  newer: 'info',
  update: 'info',
} as const;

const COUNTING = {
  confirmed: { tone: 'good', label: 'confirmation.confirmed', text: 'counting.confirmed' },
  unconfirmed: { tone: 'neutral', label: 'confirmation.unconfirmed', text: 'confirmationText.unconfirmed' },
  failing: { tone: 'danger', label: 'confirmation.broken', text: 'counting.failing' },
  outdated: { tone: 'info', label: 'confirmation.update', text: 'confirmationText.update' },
  edited: { tone: 'danger', label: 'counting.notCounted', text: 'counting.edited' },
  off: { tone: 'warning', label: 'counting.notCounted', text: 'counting.off' },
} as const;

interface RowProps {
  profile: Profile;
  tone: Tone;
  label: string;
  text: string;
}

function PlanRow({ profile, tone, label, text }: RowProps): ReactNode {
  const go = useGo();
  return (
    <ListRow title={profile.name} onPress={() => go.push(`profile/${profile.id}`)}>
      <Row>
        <Badge tone={tone} label={label} />
      </Row>
      <Text kind="small" color="muted">
        {text}
      </Text>
    </ListRow>
  );
}

export function PlanList({ check: { plans, pricedPlans } }: { check: ExpiryCheck }): ReactNode {
  const { t } = useTranslation('expiry');
  // One that has lost its validity is in both lists.
  const others = pricedPlans.filter(({ profile }) => !plans.some((plan) => plan.profile === profile));
  if (plans.length + others.length === 0) return null;
  return (
    <Tile flush title={t('plans')} style={{ flexGrow: 0 }}>
      {plans.map(({ profile, fault, canUpdate, confirmation }) => {
        const sound = canUpdate && confirmation !== 'failing' ? 'update' : (confirmation ?? 'theirs');
        const state = fault === 'newer-scripts' ? 'newer' : fault ? 'broken' : sound;
        return (
          <PlanRow
            key={profile.id}
            profile={profile}
            tone={TONES[state]}
            label={t(`confirmation.${state}`)}
            text={t(fault ? `trouble.${fault}` : `confirmationText.${sound}`)}
          />
        );
      })}
      {others.map(({ profile, counting, doubtful }) => {
        const { tone, label, text } = COUNTING[counting];
        const doubt = doubtful > 0 ? ` ${t('counting.doubtful', { count: doubtful })}` : '';
        return (
          <PlanRow key={profile.id} profile={profile} tone={tone} label={t(label)} text={t(text) + doubt} />
        );
      })}
    </Tile>
  );
}
