import { useTranslation } from 'react-i18next';
import { deleteRouter } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { showToast } from '@/ui/feedback/toast';
import { useStorage } from '@/ui/hooks/stored';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { withSalesWarning } from './sales-warning';

export function useDeleteRouter(): ActionState<[SavedRouter]> {
  const { t } = useTranslation(['routers', 'common']);
  const storage = useStorage();
  const confirm = useConfirm();
  return useAction(async (router: SavedRouter) => {
    const { id, name, host } = router;
    const agreed = await confirm({
      title: t('delete.title', { name }),
      text: withSalesWarning(t('delete.text', { host }), storage, [router]),
      confirm: t('common:delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteRouter(storage, id);
    showToast(t('delete.done', { name }));
  });
}
