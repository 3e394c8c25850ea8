import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useSalesCopy, useTakings } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import { namedRange } from '@/hotspot/days';
import type { SalesCopy } from '@/hotspot/sales/copy';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { Progress } from '@/ui/feedback/progress';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { Select } from '@/ui/forms/select';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useClearing } from './use-clearing';

export function ClearSalesScreen(): ReactNode {
  const { t } = useTranslation('sales');
  const { data: salesCopy, error } = useSalesCopy();
  if (salesCopy) return <Clearing salesCopy={salesCopy} />;
  return (
    <RouterScreen title={t('clear.title')}>
      {error ? <ErrorNotice error={error} /> : <Loading />}
    </RouterScreen>
  );
}

function Clearing({ salesCopy }: { salesCopy: SalesCopy }): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const format = useFormat();
  const money = useMoney();
  const { canWrite } = useAccess();
  const { months, chosen, count, choose, isExported, exportChosen, clear, removed, cutOffAt } = useClearing(
    salesCopy,
    goBack,
  );
  const takings = useTakings();
  const takingsIn = (month: number): string => {
    const { count: sales = 0, amount = 0 } = takings?.total(namedRange('thisMonth', month)) ?? {};
    return `${t('count', { count: sales })} · ${money(amount)}`;
  };
  const error = clear.error ?? exportChosen.error;
  return (
    <RouterScreen
      neverStale
      title={t('clear.title')}
      banner={error ? <ErrorNotice error={error} /> : undefined}
      footer={
        count > 0 && (
          <>
            <Button
              grow
              kind={isExported ? 'secondary' : 'primary'}
              label={t('exportCsv')}
              busy={exportChosen.busy}
              disabled={clear.busy}
              onPress={exportChosen.start}
            />
            <Button
              grow
              kind="danger"
              label={t('clear.action')}
              busy={clear.busy}
              disabled={!isExported || !canWrite}
              onPress={clear.start}
            />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      <ErrorNotice
        error={months.error}
        actions={[{ label: t('common:retry'), onPress: () => void months.refetch() }]}
      />
      {months.isFetching && <Loading label={t('reading')} />}
      {months.data?.length === 0 && (
        <EmptyState icon="broom" title={t('clear.nothing.title')} text={t('clear.nothing.text')} />
      )}
      {months.data && count > 0 && (
        <>
          <Text>{t('clear.text')}</Text>
          <Select
            label={t('clear.upTo')}
            options={months.data.map(({ month }) => ({
              value: month,
              label: format.wallTime(month, 'month'),
            }))}
            value={chosen.at(-1)?.month}
            onChange={choose}
          />
          {clear.busy ? (
            <Progress
              done={removed}
              total={count}
              label={t('clear.progress', { done: removed, total: count })}
            />
          ) : cutOffAt !== undefined ? (
            <Notice
              tone="warning"
              title={t('clear.progress', { done: cutOffAt, total: count })}
              text={t('clear.cutOff')}
            />
          ) : (
            <Notice
              tone={isExported ? 'good' : 'info'}
              title={t(isExported ? 'clear.exported' : 'clear.exportFirst')}
            />
          )}
          <Tile title={t('clear.preview', { count })}>
            <Facts facts={chosen.map(({ month }) => [format.wallTime(month, 'month'), takingsIn(month)])} />
          </Tile>
        </>
      )}
    </RouterScreen>
  );
}
