import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useHealth } from './connection';
import { connectionFailure } from './health';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  /** Left out by a screen that another takes over from once the data is in. */
  children?: (data: Data) => ReactNode;
  /** Drawn while the link works, just after the screen itself, so that the reply has only to fill it in. */
  placeholder?: Data;
}

/** The loading and error states around a read. The last data stays on show when a later read fails. */
export function QueryView<Data>({ query, children, placeholder: meanwhile }: Props<Data>): ReactNode {
  const { t } = useTranslation(['connection', 'common']);
  const down = useHealth(({ failure }) => failure !== undefined);
  // The screen's banner explains a failure of the link.
  const ownError = connectionFailure(query.error) ? undefined : query.error;
  const notice = ownError && (
    <Column style={{ padding: space.md }}>
      <ErrorNotice
        error={ownError}
        actions={[{ label: t('common:retry'), onPress: () => void query.refetch() }]}
      />
    </Column>
  );
  const ahead = useDeferredValue(true, meanwhile === undefined);
  const data = query.data === undefined && ahead && !notice && !down ? meanwhile : query.data;
  if (data !== undefined) {
    return (
      <>
        {notice}
        {children?.(data)}
      </>
    );
  }
  if (notice) return notice;
  return down ? (
    <EmptyState icon="lan-pending" title={t('notLoaded')} text={t('notLoadedText')} />
  ) : (
    <Loading />
  );
}
