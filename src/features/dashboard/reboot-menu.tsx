import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/connection/use-access';
import { ActionMenu } from '@/ui/overlays/action-menu';

export function RebootMenu({ onReboot }: { onReboot: () => void }): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const { canWrite } = useAccess();
  return (
    <ActionMenu
      onSign
      label={t('common:moreActions')}
      actions={[
        {
          label: t('reboot.action'),
          icon: 'restart',
          kind: 'danger',
          disabled: !canWrite,
          onPress: onReboot,
        },
      ]}
    />
  );
}
