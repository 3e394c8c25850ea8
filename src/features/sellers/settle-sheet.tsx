import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import type { Draft } from '@/hotspot/books/entry';
import { booksNow, deskOf, recordEntries, signed } from '@/hotspot/books/outbox';
import type { SellerAccount } from '@/hotspot/figures/seller-account';
import { holdingsOf } from '@/hotspot/sellers/holdings';
import { accountWith, countable, countDrafts, mostInHand } from '@/hotspot/sellers/settle';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { useBatchWords } from '../batch-runs/use-batch-words';
import { usePrint } from '../printing/use-print';
import { NumberField, readCount, usePayment } from './fields';
import { useBalance, useSellerWords } from './use-seller-words';
import type { SellerView } from './use-sellers';

/** The count and the cash are one save, and need no router. */
export function SettleSheet({ onClose, ...view }: SellerView & { onClose: () => void }): ReactNode {
  const { ledger, stock, account, holdings, hasStock, hasSales } = view;
  const { t } = useTranslation(['sellers', 'common']);
  const [target, print, words] = [useRouterTarget(), usePrint(), useSellerWords()];
  const [balance, batchWords] = [useBalance(), useBatchWords()];
  const [typed, setTyped] = useState<Record<string, string>>({});
  const { amount, tender, fields } = usePayment();
  const seller = account.seller.name;

  const rows = holdings
    // A first count fixes the size of a Mikhmon batch, which takes all of its sales to know.
    .filter((holding) => countable(holding) && (holding.terms !== undefined || hasSales))
    .map((holding) => ({ holding, ...readCount(typed[holding.key], mostInHand(holding)) }));
  const inHand = new Map(
    rows.flatMap(({ holding, value }) => (value === undefined ? [] : [[holding.key, value]])),
  );
  const counts = countDrafts(ledger, account, holdings, inHand, booksNow(target));
  const drafts: Draft[] = amount ? [...counts, { kind: 'settlement', seller, amount, tender }] : counts;
  const ready = drafts.length > 0 && amount !== undefined && rows.every(({ error }) => !error);
  const after = (added: Draft[]): SellerAccount =>
    accountWith(
      ledger,
      seller,
      added.map((draft) => signed(target, draft, deskOf(target))),
    );
  const { owes } = counts.length > 0 ? after(counts) : account;

  const work = useAction(async () => {
    const settled = after(drafts);
    await recordEntries(target, drafts);
    onClose();
    print({ slip: words.statement(settled, holdingsOf(ledger, settled, stock), hasStock) });
  });
  return (
    <WorkSheet
      {...{ work, onClose }}
      title={t('settle.title')}
      button={{ kind: 'primary', label: t('common:save'), disabled: !ready }}
    >
      {rows.length > 0 && <Text>{t('settle.text')}</Text>}
      {rows.map(({ holding: { key, plan, terms, left }, error }) => (
        <NumberField
          key={key}
          label={[plan, batchWords.numbers(terms) ?? batchWords.made(key)].filter(Boolean).join(' · ')}
          hint={t('settle.expected', { amount: left })}
          error={error}
          text={typed[key]}
          onChange={(text) => setTyped({ ...typed, [key]: text })}
        />
      ))}
      <Figure {...balance(owes)} />
      {fields}
      {Boolean(amount) && (
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Text color="muted">{t('settle.after')}</Text>
          <Text kind="strong">{Object.values(balance(owes - (amount ?? 0))).join(' ')}</Text>
        </Row>
      )}
    </WorkSheet>
  );
}
