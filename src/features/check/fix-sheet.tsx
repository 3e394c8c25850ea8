import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VoucherStatus } from '@/hotspot/voucher-status';
import type { UserDetail } from '@/routeros/menus/users';
import { Button } from '@/ui/button';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import type { ActionState } from '@/ui/hooks/use-action';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useConnection } from '../connection/connection';
import type { FixName } from './use-fix';

export interface FixSheetProps {
  shown: UserDetail;
  status: VoucherStatus;
  onClose: () => void;
}

interface Props extends FixSheetProps {
  name: FixName;
  action: ActionState<[]>;
  children: ReactNode;
}

export function FixSheet({ name, shown, action, onClose, children }: Props): ReactNode {
  const { t } = useTranslation('check');
  const { router } = useConnection();
  const label = t(`fix.${name}`);
  return (
    <Sheet
      title={label}
      onClose={action.busy ? undefined : onClose}
      footer={<Button grow kind="primary" label={label} busy={action.busy} onPress={action.start} />}
    >
      <Text kind="strong">{t('target', { name: shown.name, router: router.name })}</Text>
      <ErrorNotice error={action.error} />
      <EnterSubmits value={action.start}>{children}</EnterSubmits>
    </Sheet>
  );
}
