import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney } from '@/connection/use-site';
import { undoDraft } from '@/hotspot/books/drafts';
import type { Entry } from '@/hotspot/books/entry';
import { recordEntries } from '@/hotspot/books/outbox';
import { mergesInto } from '@/hotspot/sellers/account-drafts';
import { countable } from '@/hotspot/sellers/settle';
import { Button, IconButton } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { useConfirm } from '@/ui/overlays/confirm';
import { useBatchWords } from '../batch-runs/use-batch-words';
import { idOfKey } from '../batches/key-id';
import type { SellerView } from './use-sellers';

/** Those that still have cards out. */
export function SellerBatches({ holdings }: SellerView): ReactNode {
  const { t } = useTranslation(['sellers', 'batches']);
  const [go, words] = [useGo(), useBatchWords()];
  const shown = holdings.filter(countable);
  if (shown.length === 0) return null;
  return (
    <Tile flush title={t('batches:title')}>
      {shown.map(({ key, plan, terms, left }) => (
        <ListRow
          key={key}
          title={[plan, words.numbers(terms)].filter(Boolean).join(' · ')}
          subtitle={[t('cardsLeft', { amount: left }), words.made(key)].filter(Boolean).join(' · ')}
          onPress={() => go.push(`batch/${idOfKey(key)}`)}
        />
      ))}
    </Tile>
  );
}

const AT_A_TIME = 10;

/** Payments and merges, newest first. Each can be undone. */
export function SellerHistory({ ledger: { books }, account }: SellerView): ReactNode {
  const { t } = useTranslation(['sellers', 'sales']);
  const [target, money, format, confirm] = [useRouterTarget(), useMoney(), useFormat(), useConfirm()];
  const { canWrite } = useAccess();
  const [shown, setShown] = useState(AT_A_TIME);
  const titleOf = (entry: Entry<'settlement' | 'merge'>): string =>
    entry.kind === 'merge'
      ? t('merge.done', { seller: entry.seller, into: entry.into })
      : `${money(entry.amount)} · ${t(`sales:tender.${entry.tender}`)}`;
  const undo = useAction(async (entry: Entry<'settlement' | 'merge'>) => {
    const text = `${titleOf(entry)}\n${t(`undo.${entry.kind}`)}`;
    if (await confirm({ title: t('undo.title'), text, confirm: t('undo.confirm'), danger: true }))
      await recordEntries(target, [undoDraft(books, entry)]);
  });
  const entries = [...account.settlements, ...mergesInto(books, account.seller)].sort((a, b) => b.at - a.at);
  if (entries.length === 0) return null;
  return (
    <>
      <ErrorNotice error={undo.error} />
      <Tile flush title={t('history')}>
        {entries.slice(0, shown).map((entry) => (
          <ListRow
            key={entry.id}
            title={titleOf(entry)}
            subtitle={[format.wallTime(entry.at), entry.by].filter(Boolean).join(' · ')}
            control={
              <IconButton
                icon="undo"
                label={`${t('undo.confirm')}: ${titleOf(entry)}`}
                disabled={!canWrite}
                onPress={() => undo.start(entry)}
              />
            }
          />
        ))}
        {entries.length > shown && (
          <Button kind="quiet" label={t('older')} onPress={() => setShown(shown + AT_A_TIME)} />
        )}
      </Tile>
    </>
  );
}
