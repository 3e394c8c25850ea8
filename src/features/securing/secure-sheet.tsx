import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import { planSecuring } from '@/hotspot/securing/secure-connection';
import { readPassword } from '@/storage/passwords';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { Sheet } from '@/ui/overlays/sheet';
import { SecuringPreview } from './securing-preview';
import { UndoSheet } from './undo-sheet';

/** Once the saved router has moved, its screens start afresh at the Dashboard. */
export function SecureSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['securing', 'setup']);
  const { router } = useConnection();
  const [undoing, setUndoing] = useState(false);
  const { data: plan, error } = useRouterQuery({
    key: ['securing'],
    freshSeconds: 0,
    read: async (run) => ({
      ...(await planSecuring(run, router)),
      hasNoPassword: (await readPassword(router.passwordRef)) === '',
    }),
  });
  const undo = router.securing && (
    <Button kind="quiet" icon="undo" label={t('setup:undo')} onPress={() => setUndoing(true)} />
  );

  if (undoing) return <UndoSheet onClose={onClose} />;
  if (plan?.steps.length) return <SecuringPreview plan={plan} undo={undo} onClose={onClose} />;
  return (
    <Sheet title={t('title')} onClose={onClose}>
      {plan && (
        <Notice tone="good" title={t('secure')} text={t('secureText', { username: router.username })} />
      )}
      {!plan && (error ? <ErrorNotice error={error} /> : <Loading />)}
      {plan && undo}
    </Sheet>
  );
}
