import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readAccess, type Access } from '@/routeros/menus/access';
import { Notice } from '@/ui/feedback/notice';
import { useConnection, useHealth } from './connection';
import { useRouterQuery } from './use-router-query';

const PRESUMED: Access = { canWrite: true, canReadPasswords: true };

/** What the account may do. Asked once the router has answered, so that it delays no first values. */
export function useAccess(): Access {
  const { username } = useConnection().router;
  const enabled = useDeferredValue(useHealth(({ phase }) => phase === 'connected'));
  const query = useRouterQuery({
    key: ['access'],
    read: (run) => readAccess(run, username),
    freshSeconds: 600,
    enabled,
  });
  return query.data ?? PRESUMED;
}

export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation('connection');
  if (useAccess().canWrite) return null;
  return <Notice icon="eye-outline" title={t('readOnly')} text={t('readOnlyText')} />;
}
