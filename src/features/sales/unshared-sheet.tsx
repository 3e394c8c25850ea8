import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney } from '@/connection/use-site';
import type { SalesCopy } from '@/hotspot/sales/copy';
import { findUnshared, shareAll, type Unshared } from '@/hotspot/sales/share';
import { strikeOut, vanishedMoney, type Vanished } from '@/hotspot/sales/vanished';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { showToast } from '@/ui/feedback/toast';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { Column, Row } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { useConfirm } from '@/ui/overlays/confirm';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { useShowMore } from './breakdown-tile';

export function UnsharedSheet({
  salesCopy,
  onClose,
}: {
  salesCopy: SalesCopy;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const target = useRouterTarget();
  const { canWrite } = useAccess();
  const found = useQuery({
    queryKey: ['sales', 'unshared'],
    queryFn: () => findUnshared(target),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  const share = useAction(async () => {
    await shareAll(target);
    showToast(t('unshared.done'));
    onClose();
  });
  const button = { kind: 'primary', label: t('unshared.share'), disabled: !found.data || !canWrite } as const;
  return (
    <WorkSheet title={t('unshared.sheet')} work={share} button={button} onClose={onClose}>
      <ReadOnlyNotice />
      <ErrorNotice
        error={found.error}
        actions={[{ label: t('common:retry'), onPress: () => void found.refetch() }]}
      />
      {found.isFetching && <Loading label={t('reading')} />}
      {found.data && <Contents unshared={found.data} salesCopy={salesCopy} busy={share.busy} />}
    </WorkSheet>
  );
}

interface ContentsProps {
  unshared: Unshared;
  salesCopy: SalesCopy;
  busy: boolean;
}

function Contents({ unshared, salesCopy, busy }: ContentsProps): ReactNode {
  const { t } = useTranslation('sales');
  const [format, money, confirm] = [useFormat(), useMoney(), useConfirm()];
  const { ledger } = salesCopy;
  const vanished = useMemo(() => vanishedMoney(unshared, ledger.books), [unshared, ledger]);
  const [shown, more] = useShowMore(vanished.length);
  const describe = ({ name, amount }: Vanished): string => [name, money(amount)].filter(Boolean).join(' · ');
  const strike = useAction(async (one: Vanished) => {
    const question = { title: t('strike.title'), text: t('strike.text', { sale: describe(one) }) };
    if (await confirm({ ...question, confirm: t('strike.action'), danger: true }))
      await strikeOut(salesCopy, one);
  });

  const total = vanished.reduce((sum, { amount }) => sum + amount, 0);
  const entries = [...unshared.entries, ...unshared.carried];
  const batches = entries.filter(({ kind }) => kind === 'batch').length;
  const others = entries.filter((entry) => entry.kind !== 'batch' && !('tender' in entry)).length;
  const facts: [string, string][] = [];
  if (vanished.length > 0) facts.push([t('title'), `${format.number(vanished.length)} · ${money(total)}`]);
  if (batches > 0) facts.push([t('unshared.batches'), format.number(batches)]);
  if (others + Number(unshared.shop) > 0)
    facts.push([t('unshared.others'), format.number(others + Number(unshared.shop))]);
  return (
    <>
      <Text>{t('unshared.explain')}</Text>
      <Facts facts={facts} />
      <ErrorNotice error={strike.error} />
      {vanished.length > 0 && (
        <Text kind="note" color="muted">
          {t('strike.hint')}
        </Text>
      )}
      {vanished.slice(0, shown).map((one) => (
        <Row key={one.draft.id} wrap>
          <Column style={{ flexGrow: 1, flexShrink: 1, gap: 0 }}>
            <Text kind="strong">{describe(one)}</Text>
            <Text kind="small" color="muted">
              {format.wallTime(one.at)}
            </Text>
          </Column>
          <Button label={t('strike.action')} disabled={busy} onPress={() => strike.start(one)} />
        </Row>
      ))}
      {more}
    </>
  );
}
