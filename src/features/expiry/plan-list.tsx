import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedPlan } from '@/hotspot/expiry/check';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Tile } from '@/ui/tile';
import { useGo } from '../connection/connection';

const TONES = {
  confirmed: 'good',
  unconfirmed: 'neutral',
  failing: 'danger',
  broken: 'danger',
  theirs: 'info',
  newer: 'info',
} as const;

export function PlanList({ plans }: { plans: readonly CheckedPlan[] }): ReactNode {
  const { t } = useTranslation('expiry');
  const go = useGo();
  if (plans.length === 0) return null;
  return (
    <Tile flush title={t('plans')} style={{ flexGrow: 0 }}>
      {plans.map(({ profile, fault, confirmation }) => {
        const state = fault === 'newer-scripts' ? 'newer' : fault ? 'broken' : (confirmation ?? 'theirs');
        return (
          <ListRow key={profile.id} title={profile.name} onPress={() => go.push(`profile/${profile.id}`)}>
            <Row>
              <Badge tone={TONES[state]} label={t(`confirmation.${state}`)} />
            </Row>
            <Text kind="small" color="muted">
              {t(fault ? `trouble.${fault}` : `confirmationText.${confirmation ?? 'theirs'}`)}
            </Text>
          </ListRow>
        );
      })}
    </Tile>
  );
}
