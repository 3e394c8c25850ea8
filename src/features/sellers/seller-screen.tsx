import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { UnsentNotice } from '@/connection/unsent-entries';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { sumCards } from '@/hotspot/sellers/holdings';
import { Button, type Action } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { Grid, Row } from '@/ui/layout';
import { Facts, Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { ActionMenu } from '@/ui/overlays/action-menu';
import { FittedText } from '@/ui/text/fitted-text';
import { SalesPending } from '../batches/stock-screen';
import { VoidCardsSheet } from '../batches/void-cards-sheet';
import { usePrint } from '../printing/use-print';
import { SellerBatches, SellerHistory } from './account-lists';
import { MergeSheet } from './merge-sheet';
import { OpeningSheet } from './opening-sheets';
import { PaymentSheet } from './payment-sheet';
import { RestockSheet } from './restock-sheet';
import { SettleSheet } from './settle-sheet';
import { useBalance, useSellerWords } from './use-seller-words';
import { useSeller, type SellerView } from './use-sellers';

type SheetProps = SellerView & { onClose: () => void };

function ReturnSheet({ holdings, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('sellers');
  const batches = useMemo(() => holdings.flatMap(({ stock }) => stock ?? []), [holdings]);
  return <VoidCardsSheet why="returned" title={t('return')} {...{ batches, onClose }} />;
}

const SHEETS = {
  settle: SettleSheet,
  restock: RestockSheet,
  return: ReturnSheet,
  opening: OpeningSheet,
  merge: MergeSheet,
  payment: ({ account, onClose }: SheetProps) => (
    <PaymentSheet seller={account.seller.name} onClose={onClose} />
  ),
};

type Opener = (sheet: keyof typeof SHEETS, label: string, possible?: boolean) => Action;

export function SellerScreen(): ReactNode {
  const { t } = useTranslation(['sellers', 'vouchers', 'common']);
  const query = useSeller(useLocalSearchParams<{ sellerId: string }>().sellerId);
  const { canWrite } = useAccess();
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const opens: Opener = (sheet, label, possible = true) => ({
    label,
    disabled: !canWrite || !possible,
    onPress: () => setOpen(sheet),
  });
  const view = query.data;
  const OpenSheet = open && SHEETS[open];
  const more = view && [
    opens('opening', t('sums.opening')),
    opens('merge', t('merge.title'), view.others.length > 0),
  ];
  return (
    <RouterScreen
      wide
      title={view?.account.seller.name ?? t('vouchers:batch.seller')}
      onRefresh={query.refetch}
      actions={more && <ActionMenu onSign label={t('common:moreActions')} actions={more} />}
      footer={
        view && (
          <>
            <Button grow icon="plus" {...opens('restock', t('restock.title'))} />
            <Button grow kind="primary" icon="cash-check" {...opens('settle', t('settle.title'))} />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      <UnsentNotice />
      <QueryView query={query}>
        {(found) =>
          found ? (
            <Account view={found} opens={opens} />
          ) : (
            <EmptyState icon="account-cash-outline" title={t('gone')} />
          )
        }
      </QueryView>
      {view && OpenSheet && <OpenSheet {...view} onClose={() => setOpen(undefined)} />}
    </RouterScreen>
  );
}

function Account({ view, opens }: { view: SellerView; opens: Opener }): ReactNode {
  const { t } = useTranslation('sellers');
  const [words, print] = [useSellerWords(), usePrint()];
  const { account, holdings, hasStock } = view;
  const balance = useBalance()(account.owes);
  return (
    <>
      {!account.isOpen && (
        <Notice
          title={t('notOpen.title')}
          text={t('notOpen.text')}
          actions={[opens('opening', t('sums.opening'))]}
        />
      )}
      <Grid cellWidth={400}>
        <Tile title={balance.label}>
          <FittedText kind="hero">{balance.value}</FittedText>
          <Facts facts={words.sums(account).map(({ label, value }) => [label, value])} />
          <Row wrap>
            <Button grow {...opens('payment', t('payment.take'))} />
            <Button
              grow
              label={t('statement')}
              onPress={() => print({ slip: words.statement(account, holdings, hasStock) })}
            />
          </Row>
        </Tile>
        <Tile title={t('cards.title')}>
          <Grid cellWidth={120}>
            {words.cards(holdings, hasStock).map((line) => (
              <Figure key={line.label} {...line} />
            ))}
          </Grid>
          <Button {...opens('return', t('return'), hasStock && sumCards(holdings).left > 0)} />
        </Tile>
      </Grid>
      <SalesPending />
      <SellerBatches {...view} />
      <SellerHistory {...view} />
    </>
  );
}
