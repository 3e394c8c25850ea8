import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterNow, useSalesCopy } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import { dayOf } from '@/hotspot/days';
import type { SingleSale } from '@/hotspot/figures/single-sales';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/lists/list-row';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList, type LongListRef } from '@/ui/lists/long-list';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useSelection } from './selection-link';
import { useLineName, useRangeText } from './use-breakdowns';
import { useSingleSales } from './use-single-sales';

const SaleRow = memo(function SaleRow({ one }: { one: SingleSale }): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const money = useMoney();
  const { customer, plan, at, amount, source, tender, by } = one;
  const facts = [customer && plan, source.seller.name, tender && t(`tender.${tender}`), by];
  return (
    <ListRow
      title={customer || plan}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <Text kind="strong" style={{ flexShrink: 1 }}>
          {money(amount)}
        </Text>
      }
    >
      <Text kind="small" color="muted">
        {format.wallTime(at)}
      </Text>
    </ListRow>
  );
});

/** What one total of the report is made of. */
export function SingleSalesScreen(): ReactNode {
  const { t } = useTranslation('sales');
  const money = useMoney();
  const rangeText = useRangeText();
  const lineName = useLineName();
  const selection = useSelection(dayOf(useRouterNow()));
  const [search, setSearch] = useState('');
  const list = useRef<LongListRef>(null);
  const { error } = useSalesCopy();
  const { all, matches } = useSingleSales(selection, search);
  const [newest] = all ?? [];
  const type = (text: string): void => {
    setSearch(text);
    list.current?.scrollToTop();
  };
  return (
    <RouterScreen
      list
      title={selection.line && newest ? lineName(selection.line.by, newest) : t('title')}
      banner={error ? <ErrorNotice error={error} /> : undefined}
    >
      <ListTools search={search} onSearch={type} placeholder={t('searchHint')} />
      {matches ? (
        <LongList
          ref={list}
          tabIndex={0}
          data={matches.found}
          renderItem={({ item }) => <SaleRow one={item} />}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <Column
              aria-live="polite"
              style={{ gap: 0, paddingHorizontal: space.lg, paddingVertical: space.sm }}
            >
              <Text kind="heading">
                {`${t('count', { count: matches.total.count })} · ${money(matches.total.amount)}`}
              </Text>
              <Text kind="small" color="muted">
                {rangeText(selection)}
              </Text>
            </Column>
          }
          ListEmptyComponent={
            newest ? (
              <NothingMatches onClear={() => type('')} />
            ) : (
              <EmptyState icon="cash-remove" title={t('empty.title')} />
            )
          }
        />
      ) : (
        !error && <Loading />
      )}
    </RouterScreen>
  );
}
