import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { useAccess } from '@/connection/use-access';
import { withLimits, type Offer } from '@/hotspot/counter/offers';
import type { Limits } from '@/hotspot/voucher/limits';
import { Button } from '@/ui/controls/button';
import { Grid } from '@/ui/layout';
import { useMaySell } from '../setup/use-stoppage';
import type { PlanLimits } from '../voucher-terms/use-sold-limits';
import { LimitsSheet } from './limits-sheet';
import { PlanTile } from './plan-tile';
import type { TroublesQuery } from './use-plan-troubles';
import type { Selling } from './use-selling';

export interface PlanTilesProps {
  offers: readonly Offer[];
  remember: PlanLimits['remember'];
  troubles: TroublesQuery;
  selling: Selling;
}

export function PlanTiles({ offers, remember, troubles, selling }: PlanTilesProps): ReactNode {
  const { t } = useTranslation(['sell', 'common']);
  const { canWrite } = useAccess();
  const atCounter = useCounterMode() !== undefined;
  const maySell = useMaySell();
  const [asking, setAsking] = useState<{ toSell?: Offer }>();
  const changeable = offers.filter(({ sold }) => sold);

  const sell = (offer: Offer): void => (offer.sold?.ask ? setAsking({ toSell: offer }) : selling.sell(offer));
  async function answer(offer: Offer, limits: Limits): Promise<void> {
    await remember(offer, limits);
    setAsking(undefined);
    if (asking?.toSell) selling.sell(withLimits(offer, limits));
  }
  return (
    <>
      <Grid>
        {offers.map((plan) => (
          <PlanTile
            key={plan.key}
            plan={plan}
            mayNotExpire={troubles.data?.has(plan.id) ?? false}
            busy={selling.busyWith === plan.key}
            disabled={!canWrite || (atCounter && Boolean(plan.sold?.ask)) || selling.busyWith !== undefined}
            onSell={() => void maySell().then((agreed) => agreed && sell(plan))}
          />
        ))}
      </Grid>
      {canWrite && !atCounter && changeable.length > 0 && (
        <Button kind="quiet" icon="tune-variant" label={t('limits.open')} onPress={() => setAsking({})} />
      )}
      {asking && (
        <LimitsSheet
          offers={asking.toSell ? [asking.toSell] : changeable}
          button={t(asking.toSell ? 'title' : 'common:save')}
          onAnswer={answer}
          onClose={() => setAsking(undefined)}
        />
      )}
      {selling.sheet}
    </>
  );
}
