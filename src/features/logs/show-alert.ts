import { t } from 'i18next';
import type { Alert } from '@/hotspot/logs/watcher';
import { notifier } from '@/platform/notify';
import { showToast } from '@/ui/feedback/toast';
import { forSystem } from '@/ui/translations/reading-order';

/** As a notification or, where the device will not show one, as a toast. */
export async function showAlert(routerName: string, alert: Alert): Promise<void> {
  const text = alertText(alert);
  const shown = await notifier.show(forSystem(routerName), forSystem(text)).catch(() => false);
  if (!shown) showToast(t('logs:alerts.toast', { router: routerName, text }));
}

function alertText(alert: Alert): string {
  switch (alert.kind) {
    case 'entry':
      return alert.text || t('logs:alerts.withheld', { topics: alert.topics.join(', ') });
    case 'more':
      return t('logs:alerts.more', { count: alert.count });
    case 'offline':
    case 'restart':
      return t(`logs:alerts.${alert.kind}`);
  }
}
