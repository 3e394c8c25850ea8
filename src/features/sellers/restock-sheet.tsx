import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { useRouterBatches } from '@/connection/use-router-batches';
import { useMoney } from '@/connection/use-site';
import { MOST_CODES } from '@/hotspot/batches/create-batches';
import type { Offer } from '@/hotspot/counter/offers';
import { sumCards } from '@/hotspot/sellers/holdings';
import { restockOrders } from '@/hotspot/sellers/restock';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { Facts } from '@/ui/layout/facts';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { Sheet } from '@/ui/overlays/sheet';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { BatchSummary } from '../batch-runs/batch-summary';
import { ShareButtons } from '../batch-runs/share-buttons';
import { useBatches, useBatchRun } from '../batch-runs/use-batch-run';
import { usePrint } from '../printing/use-print';
import { LimitsSheet } from '../sell/limits-sheet';
import { useOffers } from '../sell/use-offers';
import { useNoPassword } from '../voucher-terms/use-no-password';
import { NumberField, readCount } from './fields';
import { useSellerWords } from './use-seller-words';
import type { SellerView } from './use-sellers';

export function RestockSheet({
  account,
  holdings,
  onClose,
}: SellerView & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['sellers', 'vouchers', 'sell', 'common']);
  const offers = useOffers(useProfiles().data);
  const [runner, passwords, made] = [useBatchRun(), useNoPassword(), useRouterBatches()];
  const [money, print, words, focused] = [useMoney(), usePrint(), useSellerWords(), useIsFocused()];
  const given = useBatches(runner.batchIds ?? []);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [undecided, setUndecided] = useState<Offer>();
  const seller = account.seller.name;

  const rows = (offers.data ?? []).map((offer) => {
    const { value: count = 0, error } = readCount(typed[offer.key], MOST_CODES);
    return { offer, count, error };
  });
  const ready = rows.some(({ count }) => count > 0) && rows.every(({ error }) => !error);
  const work = useAction(async () => {
    const asked = rows.find(({ offer, count }) => count > 0 && offer.sold?.ask);
    if (asked) return setUndecided(asked.offer);
    const noPassword = await passwords.settle();
    if (noPassword !== undefined) runner.create(restockOrders(seller, rows, { made, noPassword }));
  });

  if (runner.work) return <ProgressSheet {...runner.work} />;
  // It stays for after the cards are printed, and must not cover the Print screen meanwhile.
  if (!focused) return null;
  if (runner.batchIds) {
    return (
      <Sheet
        title={t('vouchers:summary.title')}
        onClose={onClose}
        footer={<ShareButtons batchIds={runner.batchIds} />}
      >
        <Button
          icon="receipt-text-outline"
          label={t('restock.slip')}
          onPress={() => print({ slip: words.handOver(seller, given) })}
        />
        <BatchSummary batchIds={runner.batchIds} runner={runner} />
      </Sheet>
    );
  }
  if (passwords.sheet) return passwords.sheet;
  if (undecided) {
    const close = (): void => setUndecided(undefined);
    return (
      <LimitsSheet
        offers={[undecided]}
        button={t('common:save')}
        onAnswer={(offer, limits) => offers.remember(offer, limits).then(close)}
        onClose={close}
      />
    );
  }
  const due = rows.reduce((sum, { offer, count }) => sum + count * offer.terms.price, 0);
  const leftOf = ({ name }: Offer): number => sumCards(holdings.filter(({ plan }) => plan === name)).left;
  return (
    <WorkSheet
      {...{ work, onClose }}
      title={t('restock.title')}
      button={{ kind: 'primary', label: t('vouchers:form.create'), disabled: !ready }}
    >
      <ErrorNotice error={runner.error} />
      <QueryView query={offers}>
        {({ length }) => <Text>{t(length > 0 ? 'restock.text' : 'sell:empty.text')}</Text>}
      </QueryView>
      {rows.map(({ offer, error }) => (
        <NumberField
          key={offer.key}
          label={offer.label}
          hint={`${money(offer.terms.price)} · ${t('cardsLeft', { amount: leftOf(offer) })}`}
          error={error}
          text={typed[offer.key]}
          onChange={(text) => setTyped({ ...typed, [offer.key]: text })}
        />
      ))}
      {ready && <Facts facts={[[t('restock.due'), money(due)]]} />}
    </WorkSheet>
  );
}
