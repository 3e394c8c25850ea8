import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import { isSpent, findOwnAccounts } from '@/hotspot/users/finished-vouchers';
import type { ListedUser } from '@/hotspot/users/user-list';
import { groupBy } from '@/lib/group-by';
import { Button } from '@/ui/controls/button';
import { Notice, ErrorNotice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { UserNames } from '../expiry/user-names';
import type { BulkActions } from './use-bulk-actions';

interface Props {
  entries: readonly ListedUser[];
  bulk: BulkActions;
  onClose: () => void;
}

/** Shows what "Remove expired vouchers" would remove. Nothing beyond that list goes. */
export function FinishedSheet({ entries, bulk, onClose }: Props): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const router = useConnection().router.name;

  const spent = entries.filter(({ voucher, status }) => voucher && status && isSpent(status));
  const loose = spent.filter(({ batchKey }) => batchKey === undefined).map(({ user }) => user);
  const accounts = useRouterQuery({
    key: ['own-accounts', loose.map(({ id }) => id).join()],
    read: (run) => findOwnAccounts(run, loose),
  });
  const kept = loose.filter(({ id }) => accounts.data?.has(id));
  const finished = accounts.data ? spent.filter(({ user }) => !accounts.data.has(user.id)) : [];
  const count = finished.length;
  const remove = (): void => {
    onClose();
    bulk.start(
      { kind: 'delete-finished' },
      finished.map(({ user }) => user),
    );
  };
  return (
    <Sheet
      title={t('finished.title')}
      onClose={onClose}
      footer={
        count > 0 && <Button grow kind="danger" label={t('finished.confirm', { count })} onPress={remove} />
      }
    >
      {accounts.data ? (
        <Text>{count > 0 ? t('finished.text', { router }) : t('finished.none')}</Text>
      ) : accounts.error ? (
        <ErrorNotice error={accounts.error} />
      ) : (
        <Loading />
      )}
      {[...groupBy(finished, ({ status }) => status?.finishedBy ?? 'validity')].map(([reason, group]) => (
        <Notice
          key={reason}
          tone="neutral"
          icon="broom"
          title={t(`finished.by.${reason}`, { amount: group.length })}
        >
          <UserNames users={group.map(({ user }) => user)} />
        </Notice>
      ))}
      {kept.length > 0 && (
        <Notice icon="account-key-outline" title={t('finished.kept', { amount: kept.length })}>
          <UserNames users={kept} />
        </Notice>
      )}
    </Sheet>
  );
}
