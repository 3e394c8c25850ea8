import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import type { HotspotUser } from '@/routeros/menus/users';
import { useConfirm } from '@/ui/overlays/confirm';
import { useNameList } from './name-list';

export function useConfirmDelete(): (targets: readonly HotspotUser[]) => Promise<boolean> {
  const { t } = useTranslation(['users', 'common']);
  const confirm = useConfirm();
  const nameList = useNameList();
  const router = useConnection().router.name;
  return (targets) =>
    confirm({
      title: t('delete.title', { count: targets.length }),
      text: t('delete.text', { names: nameList(targets), router }),
      confirm: t('common:delete'),
      danger: true,
    });
}
