import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalesCopy, useSalesSync } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import type { Member } from '@/hotspot/members/member';
import { monthSoFar, type Offer } from '@/hotspot/members/roster';
import type { WallTime } from '@/routeros/values/wall-time';
import { Grid } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';

interface Props {
  members: readonly Member[];
  offer: Offer | undefined;
  today: WallTime;
}

export function MonthFigures({ members, offer, today }: Props): ReactNode {
  const { t } = useTranslation('members');
  const money = useMoney();
  const sync = useSalesSync('report', {});
  const salesCopy = useSalesCopy().data;
  const ledger = salesCopy?.seen !== undefined || sync.isSuccess ? salesCopy?.ledger : undefined;
  const month = useMemo(
    () => offer && ledger && monthSoFar(members, ledger.books, offer, today),
    [members, ledger, offer, today],
  );
  const [received, expected] = month ? [money(month.received), money(month.expected)] : ['–', '–'];
  return (
    <Tile>
      <Grid cellWidth={120}>
        <Figure label={t('month.received')} value={received} twin={expected} />
        <Figure label={t('month.expected')} value={expected} twin={received} />
      </Grid>
    </Tile>
  );
}
