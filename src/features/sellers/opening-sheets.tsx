import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney } from '@/connection/use-site';
import { recordEntries } from '@/hotspot/books/outbox';
import { sellerOf } from '@/hotspot/books/sellers';
import type { Money } from '@/hotspot/money';
import { LONGEST_SELLER_NAME, openingDraft } from '@/hotspot/sellers/account-drafts';
import { allSellers } from '@/hotspot/sellers/directory';
import { Chips } from '@/ui/controls/chips';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { FieldFrame, Input } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { Facts } from '@/ui/layout/facts';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { useAmount } from './fields';
import { sellerPage, type SellerView, type Shop } from './use-sellers';

function useOpening(): { amount: Money | undefined; fields: ReactNode } {
  const { t } = useTranslation(['sellers', 'vouchers']);
  const { amount, field } = useAmount(t('sums.opening'), t('opening.hint'));
  const [sign, setSign] = useState(1);
  const options = [
    { value: 1, label: t('owes') },
    { value: -1, label: t('credit') },
  ];
  const fields = (
    <>
      {field}
      <Chips label={t('vouchers:batch.seller')} options={options} selected={[sign]} onPress={setSign} />
    </>
  );
  return { amount: amount && amount * sign, fields };
}

export function AddSellerSheet({ shop, onClose }: { shop: Shop; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['sellers', 'common']);
  const [target, go] = [useRouterTarget(), useGo()];
  const [name, setName] = useState('');
  const { amount, fields } = useOpening();
  const { books } = shop.ledger;
  const seller = sellerOf(books, name);
  const taken = allSellers(shop.ledger, shop.stock).some(({ key }) => key === seller.key);
  const ready = seller.key !== '' && !taken && amount !== undefined;
  const work = useAction(async () => {
    if (!ready) return;
    await recordEntries(target, [openingDraft(books, { seller, opening: 0 }, amount)]);
    onClose();
    go.push(sellerPage(seller));
  });
  return (
    <WorkSheet
      {...{ work, onClose }}
      title={t('add')}
      button={{ kind: 'primary', label: t('common:save'), disabled: !ready }}
    >
      <EnterSubmits value={work.start}>
        <FieldFrame label={t('name')} error={taken && !work.busy ? t('nameTaken') : undefined}>
          <Input
            label={t('name')}
            autoCapitalize="words"
            maxLength={LONGEST_SELLER_NAME}
            value={name}
            onChangeText={setName}
          />
        </FieldFrame>
        {fields}
      </EnterSubmits>
    </WorkSheet>
  );
}

export function OpeningSheet({ ledger, account, onClose }: SellerView & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['sellers', 'common']);
  const [target, money] = [useRouterTarget(), useMoney()];
  const { amount, fields } = useOpening();
  const work = useAction(async () => {
    if (amount === undefined) return;
    await recordEntries(target, [openingDraft(ledger.books, account, amount)]);
    onClose();
  });
  return (
    <WorkSheet
      {...{ work, onClose }}
      title={t('sums.opening')}
      button={{ kind: 'primary', label: t('common:save'), disabled: amount === undefined }}
    >
      {account.opening !== 0 && <Facts facts={[[t('opening.replaces'), money(account.opening)]]} />}
      <EnterSubmits value={work.start}>{fields}</EnterSubmits>
    </WorkSheet>
  );
}
