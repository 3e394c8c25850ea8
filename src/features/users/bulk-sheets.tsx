import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@/lib/group-by';
import { Button } from '@/ui/controls/button';
import { errorReason } from '@/ui/feedback/error-text';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { Sheet } from '@/ui/overlays/sheet';
import type { Tone } from '@/ui/theme';
import { UserNames } from '../expiry/user-names';
import type { BulkActions, BulkReport } from './use-bulk-actions';

const TONES = {
  failed: 'danger',
  unknown: 'warning',
  mayBeOnline: 'warning',
  pending: 'neutral',
  skipped: 'neutral',
  gone: 'neutral',
  done: 'good',
} satisfies Record<string, Tone>;

/** The progress of a bulk action, and then what happened to each user if not all went as asked. */
export function BulkSheets({ bulk }: { bulk: BulkActions }): ReactNode {
  if (bulk.work) return <ProgressSheet {...bulk.work} />;
  return bulk.report && <ReportSheet bulk={bulk} report={bulk.report} />;
}

function ReportSheet({ bulk, report }: { bulk: BulkActions; report: BulkReport }): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const results = report.targets.map((user, index) => {
    const outcome = report.outcomes[index] ?? { state: 'pending' };
    const state = 'mayBeOnline' in outcome ? ('mayBeOnline' as const) : outcome.state;
    return { user, state, error: outcome.state === 'failed' ? outcome.error : undefined };
  });
  const groups = [...groupBy(results, ({ state, error }) => state + error?.message).values()];
  const left = results
    .filter(({ state }) => ['failed', 'unknown', 'mayBeOnline', 'pending'].includes(state))
    .map(({ user }) => user);
  const verb = report.change.kind === 'change' ? 'change' : 'delete';
  return (
    <Sheet
      title={t('bulk.result')}
      onClose={bulk.closeReport}
      footer={
        <>
          {left.length > 0 && (
            <Button grow label={t('bulk.retry')} onPress={() => bulk.start(report.change, left)} />
          )}
          <Button grow kind="primary" label={t('common:done')} onPress={bulk.closeReport} />
        </>
      }
    >
      <ErrorNotice error={report.stoppedBy} />
      {groups.map((group, index) => {
        const { state = 'pending', error } = group[0] ?? {};
        const count = group.length;
        return (
          <Notice
            key={index}
            tone={TONES[state]}
            title={state === 'done' ? t(`bulk.${verb}.done`, { count }) : t(`bulk.${state}`, { count })}
            text={error && errorReason(error)}
          >
            <UserNames users={group.map(({ user }) => user)} />
          </Notice>
        );
      })}
    </Sheet>
  );
}
