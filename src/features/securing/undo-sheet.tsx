import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdministratorFields, FACTORY_LOGIN } from '@/connection/administrator/administrator-fields';
import { useDevice } from '@/connection/administrator/use-device';
import { useConnection } from '@/connection/connection';
import { undoSecuring } from '@/hotspot/securing/undo-securing';
import { Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { throwUnlessDone } from './explain-outcome';

export function UndoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['securing', 'setup', 'routers']);
  const { router } = useConnection();
  const device = useDevice(router.id);
  const [login, setLogin] = useState(FACTORY_LOGIN);
  const work = useAction(async () => {
    const outcome = await undoSecuring(device, login).catch((error: unknown) => {
      // This sheet is gone once the old login has been saved.
      showToast(t('undo.unfinished'));
      throw error;
    });
    throwUnlessDone(outcome, login.username);
    showToast(t('setup:sheet.undone'));
  });
  return (
    <WorkSheet
      title={t('setup:undo')}
      work={work}
      button={{ kind: 'danger', label: t('setup:undo') }}
      onClose={onClose}
    >
      <Text>{t('undo.text')}</Text>
      {router.securing?.left && (
        <Notice tone="warning" {...t('routers:form.clearText', { returnObjects: true })} />
      )}
      <AdministratorFields isKept login={login} onChange={setLogin} onSubmit={work.start} />
    </WorkSheet>
  );
}
