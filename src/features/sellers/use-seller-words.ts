import { useTranslation } from 'react-i18next';
import { useRouterNow } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import { confirmedCodes } from '@/hotspot/batches/batch';
import type { Entry } from '@/hotspot/books/entry';
import type { SellerAccount } from '@/hotspot/figures/seller-account';
import type { Money } from '@/hotspot/money';
import type { ReceiptLine, Slip } from '@/hotspot/printing/receipt';
import { sumCards, type Holding } from '@/hotspot/sellers/holdings';
import { groupBy } from '@/lib/group-by';
import type { Batch } from '@/storage/tables/batches';
import { useFormat } from '@/ui/format/use-format';
import { useBatchWords } from '../batch-runs/use-batch-words';

interface Line {
  label: string;
  value: string;
}

/** A seller who has paid ahead is in credit, which reads better than a debt below zero. */
export function useBalance(): (owes: Money) => Line {
  const { t } = useTranslation('sellers');
  const money = useMoney();
  return (owes) => ({ label: t(owes < 0 ? 'credit' : 'owes'), value: money(Math.abs(owes)) });
}

const COUNTS = ['given', 'used', 'sold', 'returned', 'voided', 'left'] as const;
const RULE: ReceiptLine = { kind: 'rule' };
const row = (line: Line, bold = false): ReceiptLine => ({ kind: 'row', ...line, bold });

/** The page and the slips say the same. */
export interface SellerWords {
  /** Without the router's users, nothing tells how many of Mikhmon's cards were given or are left. */
  cards(holdings: readonly Holding[], hasStock: boolean): Line[];
  sums(account: SellerAccount): Line[];
  statement(account: SellerAccount, holdings: readonly Holding[], hasStock: boolean): Slip;
  handOver(seller: string, made: readonly Batch[]): Slip;
  receipt(seller: string, payment: Pick<Entry<'settlement'>, 'amount' | 'tender'>): Slip;
}

export function useSellerWords(): SellerWords {
  const { t } = useTranslation(['sellers', 'sales']);
  const [format, money, balance, now] = [useFormat(), useMoney(), useBalance(), useRouterNow()];
  const batchWords = useBatchWords();
  const slip = (name: string, seller: string, lines: ReceiptLine[]): Slip => ({
    name,
    lines: [
      { kind: 'title', text: name },
      { kind: 'text', text: seller, bold: true },
      { kind: 'text', text: format.wallTime(now) },
      RULE,
      ...lines,
    ],
  });
  const cards: SellerWords['cards'] = (holdings, hasStock) => {
    const counts = sumCards(holdings);
    const whole = hasStock || holdings.every(({ terms }) => terms);
    const shown = {
      given: whole,
      left: whole,
      sold: counts.sold > 0,
      voided: counts.voided > 0,
      used: true,
      returned: true,
    };
    return COUNTS.filter((count) => shown[count]).map((count) => ({
      label: t(`cards.${count}`),
      value: format.number(counts[count]),
    }));
  };
  const sums: SellerWords['sums'] = (account) =>
    (['opening', 'charged', 'paid', 'commission'] as const)
      .filter((sum) => sum !== 'opening' || account.opening !== 0)
      .map((sum) => ({ label: t(`sums.${sum}`), value: money(account[sum]) }));
  return {
    cards,
    sums,
    statement: (account, holdings, hasStock) =>
      slip(t('statement'), account.seller.name, [
        ...[...groupBy(holdings, ({ plan }) => plan)].flatMap(([plan, ofPlan]): ReceiptLine[] => [
          { kind: 'text', text: plan, bold: true },
          ...cards(ofPlan, hasStock).map((line) => row(line)),
          RULE,
        ]),
        ...sums(account).map((line) => row(line)),
        ...account.settlements
          .slice(-1)
          .map(({ at, amount }) =>
            row({ label: t('lastPayment', { day: format.wallTime(at, 'day') }), value: money(amount) }),
          ),
        RULE,
        row(balance(account.owes), true),
      ]),
    handOver(seller, made) {
      const given = made.map((batch) => ({ batch, count: confirmedCodes(batch).length }));
      const total = given.reduce((sum, { batch, count }) => sum + count * batch.price, 0);
      return slip(t('restock.slip'), seller, [
        ...given.flatMap(({ batch, count }): ReceiptLine[] => [
          row({ label: batch.profile, value: batchWords.numbers(batch) ?? '' }, true),
          row({
            label: `${format.number(count)} × ${money(batch.price)}`,
            value: money(count * batch.price),
          }),
        ]),
        RULE,
        row({ label: t('restock.due'), value: money(total) }, true),
        { kind: 'text', text: t('restock.signature') },
        { kind: 'text', text: '.'.repeat(24) },
      ]);
    },
    receipt: (seller, { amount, tender }) =>
      slip(t('payment.title'), seller, [
        row({ label: t(`sales:tender.${tender}`), value: money(amount) }, true),
      ]),
  };
}
