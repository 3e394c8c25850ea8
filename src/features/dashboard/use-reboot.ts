import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { noteRebootOrder } from '@/hotspot/logs/watch-state';
import { reboot } from '@/hotspot/monitor/reboot';
import { failedWith } from '@/routeros/failure';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import { useStorage } from '@/ui/hooks/stored';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';

export function useReboot(): ActionState<[]> {
  const { t } = useTranslation('dashboard');
  const { run, router } = useConnection();
  const storage = useStorage();
  const confirm = useConfirm();
  return useAction(async () => {
    const agreed = await confirm({
      title: t('reboot.title', { router: router.name }),
      text: t('reboot.text'),
      confirm: t('reboot.action'),
      danger: true,
    });
    if (!agreed) return;
    await reboot(run).catch((error: unknown) => {
      throw failedWith(error, 'forbidden') ? new ExplainedError(t('reboot.forbidden')) : error;
    });
    showToast(t('reboot.started'));
    await noteRebootOrder(storage, router.id);
  });
}
