import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countMasked, type Snapshot } from '@/hotspot/backup/snapshot';
import type { Total } from '@/hotspot/sales/sales-index';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Facts, type Fact } from '@/ui/layout/facts';

export function useTotalText(currency: string): (total: Total) => string {
  const { t } = useTranslation('backup');
  const format = useFormat();
  return ({ count, amount }) => t('total', { count, amount: format.money(amount, currency) });
}

export function SnapshotFacts({ snapshot, more = [] }: { snapshot: Snapshot; more?: Fact[] }): ReactNode {
  const { t } = useTranslation('backup');
  const { number } = useFormat();
  const count = useMemo(() => countMasked(snapshot), [snapshot]);
  return (
    <>
      <Facts
        facts={[
          [t('plans'), number(snapshot.plans.length)],
          [t('users'), number(snapshot.users.length)],
          [
            t('pppoeMembers'),
            snapshot.members?.secrets.length ? number(snapshot.members.secrets.length) : undefined,
          ],
          ...more,
        ]}
      />
      {count > 0 && <Notice tone="warning" title={t('masked.title', { count })} text={t('masked.text')} />}
    </>
  );
}
