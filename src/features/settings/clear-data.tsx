import { router as navigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unlock } from '@/platform/unlock';
import { clearAllData } from '@/storage/clear-all-data';
import { routers } from '@/storage/tables/routers';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useSettings, useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { requireOwner } from '../lock/require-owner';
import { withSalesWarning } from '../routers/sales-warning';

export function ClearData(): ReactNode {
  const { t } = useTranslation('settings');
  const storage = useStorage();
  const confirm = useConfirm();
  const { appLock } = useSettings();
  const clear = useAction(async () => {
    const agreed = await confirm({
      title: t('clear.title'),
      text: withSalesWarning(t('clear.text'), storage, storage.list(routers)),
      confirm: t('clear.confirm'),
      danger: true,
    });
    if (!agreed) return;
    // Clearing also turns the lock off.
    if (appLock && unlock.supported) await requireOwner();
    await clearAllData(storage);
    showToast(t('clear.done'));
    navigation.dismissTo('/');
  });
  return (
    <>
      <Button kind="danger" icon="delete-outline" label={t('clear.label')} onPress={clear.start} />
      <ErrorNotice error={clear.error} />
    </>
  );
}
