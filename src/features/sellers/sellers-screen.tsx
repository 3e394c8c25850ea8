import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { UnsentNotice } from '@/connection/unsent-entries';
import { useAccess } from '@/connection/use-access';
import { useMoney } from '@/connection/use-site';
import { plainText, searchForm } from '@/hotspot/input/typed-text';
import { sellerLines, type SellerLine } from '@/hotspot/sellers/directory';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/feedback/states';
import { useLatest } from '@/ui/hooks/use-latest';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { Column, useWideWindow } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { ListRow } from '@/ui/lists/list-row';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { SalesPending } from '../batches/stock-screen';
import { AddSellerSheet } from './opening-sheets';
import { sellerPage, useShop } from './use-sellers';
import { useBalance } from './use-seller-words';

const FEWEST_TO_SEARCH = 8;

export function SellersScreen(): ReactNode {
  const { t } = useTranslation('sellers');
  const query = useShop();
  const shop = query.data;
  const lines = useLatest(useMemo(() => shop && sellerLines(shop.ledger, shop.stock), [shop]));
  const { canWrite } = useAccess();
  const [adding, setAdding] = useState(false);
  const add = { label: t('add'), disabled: !canWrite || !shop, onPress: () => setAdding(true) };
  return (
    <RouterScreen
      list
      title={t('title')}
      onRefresh={query.refetch}
      footer={<Button grow kind="primary" icon="plus" {...add} />}
    >
      <QueryView query={{ ...query, data: lines }}>
        {(all) => <SellerList all={all} onRefresh={query.refetch} />}
      </QueryView>
      {adding && shop && <AddSellerSheet shop={shop} onClose={() => setAdding(false)} />}
    </RouterScreen>
  );
}

function SellerList({ all, onRefresh }: { all: SellerLine[]; onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation('sellers');
  const money = useMoney();
  const [search, setSearch] = useState('');
  const owed = all.reduce((sum, { owes }) => sum + Math.max(0, owes), 0);
  return (
    <>
      {all.length >= FEWEST_TO_SEARCH && <ListTools search={search} onSearch={setSearch} />}
      <LongList
        data={all.filter(({ seller }) => searchForm(seller.name).includes(plainText(search)))}
        numColumns={useWideWindow() ? 2 : 1}
        keyExtractor={({ seller }) => seller.key}
        renderItem={({ item }) => <SellerRow {...item} />}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        ListHeaderComponent={
          <Column style={{ padding: space.md }}>
            <UnsentNotice />
            {all.length > 0 && <Figure label={t('owedInAll')} value={money(owed)} />}
            <SalesPending />
          </Column>
        }
        ListEmptyComponent={
          all.length > 0 ? (
            <NothingMatches onClear={() => setSearch('')} />
          ) : (
            <EmptyState icon="account-cash-outline" title={t('empty.title')} text={t('empty.text')} />
          )
        }
      />
    </>
  );
}

function SellerRow({ seller, cards, owes, isOpen }: SellerLine): ReactNode {
  const { t } = useTranslation('sellers');
  const go = useGo();
  const { label, value } = useBalance()(owes);
  return (
    <ListRow
      inColumns={useWideWindow()}
      title={seller.name}
      subtitle={cards.left > 0 ? t('cardsLeft', { amount: cards.left }) : undefined}
      onPress={() => go.push(sellerPage(seller))}
      trailing={
        <Column style={{ gap: 0, alignItems: 'flex-end' }}>
          <Text kind="small" color="muted">
            {isOpen ? label : t('notOpen.title')}
          </Text>
          {isOpen && <Text kind="heading">{value}</Text>}
        </Column>
      }
    />
  );
}
