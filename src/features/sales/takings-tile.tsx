import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useGo } from '@/connection/connection';
import { connectionFailure } from '@/connection/health';
import { UnsentNotice } from '@/connection/unsent-entries';
import { useRouterNow, useSalesCopy, useSalesSync, useTakings } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import { namedRange } from '@/hotspot/days';
import { Icon } from '@/ui/controls/icon';
import { Grid } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { DiskNotice } from './disk-notice';
import { useNoteDay } from './use-note-day';

/** About half a second on a slow link, which is as long as the Dashboard's polls should wait. */
const WHOLE_READ_LIMIT = 2000;

export const TakingsTile = memo(function TakingsTile(): ReactNode {
  const { t } = useTranslation('sales');
  const money = useMoney();
  const go = useGo();
  const salesCopy = useSalesCopy().data;
  const sync = useSalesSync('tile', {
    wholeReadLimit: useConnection().isDemo ? undefined : WHOLE_READ_LIMIT,
  });
  const now = useRouterNow();
  const takings = useTakings();
  useNoteDay(sync.dataUpdatedAt);

  const hasSales = takings?.isEmpty === false;
  // The Dashboard's banner explains a failure of the link.
  const failed = sync.isError && !connectionFailure(sync.error);
  if (!hasSales && (sync.data === null || failed)) return null;
  // The Sales screen may have read them since this tile last asked.
  const waiting =
    sync.data?.kind === 'put-off' && (salesCopy?.seen?.wholeAt ?? 0) < sync.dataUpdatedAt
      ? sync.data.onRouter
      : undefined;
  const known = hasSales || salesCopy?.seen !== undefined || sync.data?.kind === 'current';
  const figureOf = (name: 'today' | 'thisMonth'): ComponentProps<typeof Figure> => {
    const total = known ? takings?.total(namedRange(name, now)) : undefined;
    return {
      label: t(`ranges.${name}`),
      value: total ? money(total.amount) : '–',
      note: total && t('count', { count: total.count }),
    };
  };
  const [today, thisMonth] = [figureOf('today'), figureOf('thisMonth')];
  return (
    <>
      <Tile title={t('takings')} accessory={<Icon name="chevron-right" />} onPress={() => go.push('sales')}>
        <Grid cellWidth={120}>
          <Figure {...today} twin={thisMonth.value} />
          <Figure {...thisMonth} twin={today.value} />
        </Grid>
        {waiting !== undefined && (
          <Text kind="label" color="accent">
            {t('tapToRead', { count: waiting })}
          </Text>
        )}
        {failed && (
          <Text kind="label" color="warning">
            {t('notUpdated')}
          </Text>
        )}
      </Tile>
      <UnsentNotice />
      <DiskNotice records={waiting ?? salesCopy?.seen?.count ?? 0} />
    </>
  );
});
