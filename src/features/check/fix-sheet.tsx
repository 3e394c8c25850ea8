import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import type { VoucherStatus } from '@/hotspot/voucher/status';
import type { UserDetail } from '@/routeros/menus/users';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import type { ActionState } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import type { Fixer, FixName } from './use-fix';

export interface FixSheetProps {
  shown: UserDetail;
  status: VoucherStatus;
  fix: Fixer;
  onClose: () => void;
}

interface Props extends FixSheetProps {
  name: FixName;
  action: ActionState<[]>;
  /** For something that the fix depends on. */
  waiting?: boolean;
  children: ReactNode;
}

export function FixSheet({ name, shown, action, waiting, onClose, children }: Props): ReactNode {
  const { t } = useTranslation('check');
  const { router } = useConnection();
  const label = t(`fix.${name}`);
  return (
    <WorkSheet
      title={label}
      work={action}
      button={{ kind: 'primary', label, disabled: waiting }}
      onClose={onClose}
    >
      <Text kind="strong">{t('target', { name: shown.name, router: router.name })}</Text>
      <EnterSubmits value={waiting ? undefined : action.start}>{children}</EnterSubmits>
    </WorkSheet>
  );
}
