import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendEntries, type SendOutcome } from '@/hotspot/sales/send';
import { outbox } from '@/storage/tables/books';
import { errorReason } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { useRecords } from '@/ui/hooks/stored';
import { useRouterQuery } from './use-router-query';
import { useRouterTarget } from './use-router-target';
import { connectionFailure } from './health';

const RETRY_SECONDS = 30;

function useSending(enabled: boolean): UseQueryResult<SendOutcome> {
  const target = useRouterTarget();
  return useRouterQuery({
    key: ['books', 'send'],
    read: (run) => sendEntries({ ...target, run }),
    pollSeconds: RETRY_SECONDS,
    outOfView: true,
    enabled,
  });
}

const useUnsentCount = (): number => useRecords(outbox, useRouterTarget().routerId).length;

/** Sends the books' outbox for as long as the router is open, whichever screen is in view. */
export function SendEntries(): ReactNode {
  const waiting = useUnsentCount() > 0;
  const hasPlace = useSending(false).data !== 'no-books';
  const { data, isFetching, isError, refetch } = useSending(waiting && hasPlace);
  // An entry that was saved just as the last one left must not wait for the next poll.
  const missed = waiting && data === 'sent' && !isFetching && !isError;
  useEffect(() => void (missed && refetch({ cancelRefetch: false })), [missed, refetch]);
  return null;
}

/** Says why entries are still only on this device. It shows nothing while they are simply on their way. */
export function UnsentNotice(): ReactNode {
  const { t } = useTranslation('sales');
  const count = useUnsentCount();
  const { data, error } = useSending(false);
  let text: string | undefined;
  if (error) text = connectionFailure(error) ? t('unsent.offline') : errorReason(error);
  else if (data === 'disk-full' || data === 'read-only') text = t(`unsent.${data}`);
  if (count === 0 || text === undefined) return null;
  return <Notice tone="warning" icon="tray-arrow-up" title={t('unsent.title', { count })} text={text} />;
}
