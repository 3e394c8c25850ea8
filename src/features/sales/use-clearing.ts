import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useRouterNow } from '@/connection/use-sales';
import { Takings } from '@/hotspot/figures/takings';
import {
  clearOldMonths,
  exportOldMonths,
  findOldMonths,
  type ExportedMonths,
  type OldMonth,
} from '@/hotspot/sales/clear';
import type { SalesCopy } from '@/hotspot/sales/copy';
import { monthOf } from '@/hotspot/days';
import { noteRouterClock, routerNow } from '@/hotspot/router-now';
import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { clockOffsets } from '@/storage/tables/sales';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import { useStorage } from '@/ui/hooks/stored';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useWasSaved } from '@/ui/hooks/use-was-saved';
import { useConfirm } from '@/ui/overlays/confirm';
import { useShareSales } from './use-share-sales';

interface Clearing {
  months: UseQueryResult<OldMonth[]>;
  /** The oldest months, up to the one chosen. */
  chosen: OldMonth[];
  count: number;
  choose: (lastMonth: WallTime) => void;
  isExported: boolean;
  exportChosen: ActionState<[]>;
  clear: ActionState<[]>;
  removed: number;
  /** How many had been removed when the last run was cut off. */
  cutOffAt: number | undefined;
}

export function useClearing(salesCopy: SalesCopy, onCleared: () => void): Clearing {
  const { t } = useTranslation('sales');
  const { run, router } = useConnection();
  const storage = useStorage();
  const confirm = useConfirm();
  const now = useRouterNow();
  const share = useShareSales();
  const wasSaved = useWasSaved();
  const [lastMonth, setLastMonth] = useState<WallTime>();
  const [exported, setExported] = useState<ExportedMonths>();
  const [removed, setRemoved] = useState(0);
  const [cutOffAt, setCutOffAt] = useState<number>();
  const months = useQuery({
    queryKey: ['sales', 'old-months'],
    async queryFn() {
      // Which months are over is the router's to say, and Sales may never have been opened.
      await noteRouterClock(run, storage, router.id);
      return findOldMonths(run, salesCopy, routerNow(storage.get(clockOffsets, { routerId: router.id })));
    },
    // Read once for each opening: what was previewed is what gets removed.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  const chosen = months.data?.filter(({ month }, index) => index === 0 || month <= (lastMonth ?? 0)) ?? [];
  const count = chosen.reduce((sum, { rows }) => sum + rows.size, 0);

  const exportChosen = useAction(async () => {
    const range = { first: chosen[0]?.month ?? now, last: monthOf(chosen.at(-1)?.month ?? now, 1) - DAY };
    setExported(
      await exportOldMonths(chosen, () => share(new Takings(salesCopy.ledger), range).then(wasSaved)),
    );
  });
  const clear = useAction(async () => {
    const text = t('clear.confirm.text', { count, router: router.name });
    const question = {
      title: t('clear.confirm.title'),
      text,
      confirm: t('clear.confirm.action'),
      danger: true,
    };
    if (!exported || !(await confirm(question))) return;
    const outcome = await clearOldMonths(run, salesCopy, exported, setRemoved);
    if (outcome.kind === 'copy-incomplete') throw new ExplainedError(t('clear.copyIncomplete'));
    if (outcome.kind === 'cut-off') {
      setCutOffAt(outcome.removed);
      throw outcome.error;
    }
    if (outcome.left > 0) throw new ExplainedError(t('clear.left', { count: outcome.left }));
    showToast(t('clear.done', { count: outcome.removed }));
    onCleared();
  });
  const choose = (month: WallTime): void => {
    if (exportChosen.busy || clear.busy) return;
    setLastMonth(month);
    setCutOffAt(undefined);
    setExported(undefined);
  };
  return {
    months,
    chosen,
    count,
    choose,
    isExported: exported !== undefined,
    exportChosen,
    clear,
    removed,
    cutOffAt,
  };
}
