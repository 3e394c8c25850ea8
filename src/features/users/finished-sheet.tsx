import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { isSpent } from '@/hotspot/users/finished-vouchers';
import type { ListedUser } from '@/hotspot/users/user-list';
import { groupBy } from '@/lib/group-by';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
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

  const finished = entries.filter(({ voucher, status }) => voucher && status && isSpent(status));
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
      <Text>{count > 0 ? t('finished.text', { router }) : t('finished.none')}</Text>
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
    </Sheet>
  );
}
