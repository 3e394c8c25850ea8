import type { UseQueryResult } from '@tanstack/react-query';
import { startTransition, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { connectionFailure } from '@/connection/health';
import type { SyncOutcome } from '@/hotspot/sales/sync';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { EmptyState, Loading } from '@/ui/feedback/states';

const COUNT_STEP = 500;

/** How far a whole read has come, in steps, so that each packet does not draw the screen again. */
export function useReadCount(): [count: number, note: (read: number) => void] {
  const [count, setCount] = useState(0);
  return [count, (read) => startTransition(() => setCount(read - (read % COUNT_STEP)))];
}

interface Props {
  sync: UseQueryResult<SyncOutcome | null>;
  /** Records read so far, while the whole list is being read. */
  read: number;
  hasReport: boolean;
}

export function SyncState({ sync, read, hasReport }: Props): ReactNode {
  const { t } = useTranslation(['sales', 'common', 'connection']);
  // The screen's banner explains a failure of the link.
  const linkDown = connectionFailure(sync.error) !== undefined;
  if (sync.error && !linkDown) {
    return (
      <ErrorNotice
        error={sync.error}
        actions={[{ label: t('common:retry'), onPress: () => void sync.refetch() }]}
      />
    );
  }
  if (sync.data === null) return <Notice title={t('unavailable')} />;
  const reading = read > 0 ? t('readSoFar', { count: read }) : t('reading');
  if (hasReport) return read > 0 && <Notice icon="download" title={reading} />;
  return linkDown ? (
    <EmptyState icon="lan-pending" title={t('connection:notLoaded')} text={t('connection:notLoadedText')} />
  ) : (
    <Loading label={reading} />
  );
}
