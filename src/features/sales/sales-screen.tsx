import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useGo } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { UnsentNotice } from '@/connection/unsent-entries';
import { HoldReads } from '@/connection/use-router-query';
import { useRouterNow, useSalesCopy, useSalesSync, useTakings } from '@/connection/use-sales';
import type { DayRange } from '@/hotspot/days';
import { periodRange, PERIODS, type Period } from '@/hotspot/figures/periods';
import { syncSales } from '@/hotspot/sales/sync';
import { weekStart } from '@/platform/week-start';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/chips';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { useAction } from '@/ui/hooks/use-action';
import { ActionMenu } from '@/ui/overlays/action-menu';
import { ClockNotice } from '../expiry/clock-notice';
import { OddRecords } from './odd-records';
import { RangeSheet } from './range-sheet';
import { ReportView } from './report-view';
import { SyncState, useReadCount } from './sync-state';
import { UnsharedNotice } from './unshared-notice';
import { useExportPdf } from './use-export-pdf';
import { useNoteDay } from './use-note-day';
import { useReport } from './use-report';
import { useShareSales } from './use-share-sales';

export function SalesScreen(): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { run } = useConnection();
  const go = useGo();
  const [read, noteRead] = useReadCount();
  const sync = useSalesSync('report', { onProgress: noteRead });
  const { data: salesCopy, error: bookError } = useSalesCopy();
  const now = useRouterNow();
  const [choice, setChoice] = useState<Period | DayRange>('thisMonth');
  const [picking, setPicking] = useState(false);
  const range = typeof choice === 'string' ? periodRange(choice, now, weekStart()) : choice;
  const takings = useTakings();
  useNoteDay(sync.dataUpdatedAt);
  // Until the router's list has been read once, "no sales" could be wrong.
  const known = takings && (!takings.isEmpty || salesCopy?.seen !== undefined || sync.data === null);
  const report = useReport(known ? takings : undefined, range, now);

  const share = useShareSales();
  const exportCsv = useAction(async () => takings && share(takings, range));
  const { sales, books } = takings?.ledger ?? {};
  const exportPdf = useExportPdf((sales?.unreadable.length ?? 0) + (books?.unreadable.length ?? 0));
  const readAll = useAction(
    async () => salesCopy && syncSales(run, salesCopy, { whole: true, onProgress: noteRead }),
  );
  const error = bookError ?? exportCsv.error ?? exportPdf.error ?? readAll.error;
  const refresh = (): Promise<unknown> => sync.refetch({ cancelRefetch: false });
  return (
    <RouterScreen
      wide
      title={t('title')}
      onRefresh={refresh}
      banner={error ? <ErrorNotice error={error} /> : undefined}
      actions={
        <ActionMenu
          onSign
          label={t('common:moreActions')}
          actions={[
            { label: t('readAll'), icon: 'database-sync-outline', onPress: readAll.start },
            { label: t('clear.title'), icon: 'broom', onPress: () => go.push('clear-sales') },
          ]}
        />
      }
      footer={
        <>
          <Button
            grow
            label={t('exportPdf')}
            busy={exportPdf.busy}
            disabled={!report?.total.count}
            onPress={() => report && exportPdf.start(report)}
          />
          <Button
            grow
            kind="primary"
            label={t('exportCsv')}
            busy={exportCsv.busy}
            disabled={!report?.total.count}
            onPress={exportCsv.start}
          />
        </>
      }
    >
      <Chips<Period | 'other'>
        label={t('period')}
        options={[...PERIODS, 'other' as const].map((value) => ({
          value,
          label: t(`ranges.${value}`),
        }))}
        selected={[typeof choice === 'string' ? choice : 'other']}
        onPress={(value) => (value === 'other' ? setPicking(true) : setChoice(value))}
      />
      <SyncState sync={sync} read={read} hasReport={known === true} />
      {/* Over REST its read would go ahead of the sales. */}
      <HoldReads value={!sync.isFetchedAfterMount}>
        <ClockNotice />
      </HoldReads>
      <UnsentNotice />
      {salesCopy && <UnsharedNotice salesCopy={salesCopy} />}
      {report ? <ReportView report={report} /> : known && <Loading />}
      {takings && <OddRecords takings={takings} now={now} />}
      {picking && (
        <RangeSheet range={range} now={now} onChoose={setChoice} onClose={() => setPicking(false)} />
      )}
    </RouterScreen>
  );
}
