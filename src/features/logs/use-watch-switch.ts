import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { setWatch } from '@/hotspot/logs/watch-state';
import { notifier } from '@/platform/notify';
import type { LogEntry } from '@/routeros/menus/log';
import { watches } from '@/storage/tables/watches';
import { showToast } from '@/ui/feedback/toast';
import { useRecord, useStorage } from '@/ui/hooks/stored';
import { useAction, type ActionState } from '@/ui/hooks/use-action';

export function useWatchSwitch(
  shown: readonly LogEntry[] | undefined,
): ActionState<[boolean]> & { on: boolean } {
  const { t } = useTranslation('logs');
  const storage = useStorage();
  const routerId = useConnection().router.id;
  const turn = useAction(async (on: boolean) => {
    await setWatch(storage, routerId, on, shown);
    if (!on) return;
    // A browser's question can stay unanswered, and the switch must not wait for it.
    void notifier
      .ask(t('watch.channel'))
      .catch(() => false)
      .then((allowed) => allowed || showToast(t('watch.inAppOnly')));
  });
  return { ...turn, on: useRecord(watches, { routerId })?.enabled ?? false };
}
