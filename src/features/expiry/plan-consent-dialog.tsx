import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import type { ConsentRequest } from '@/hotspot/expiry/save-plan';
import { CancelOr } from '@/ui/controls/cancel-or';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CutOffNotice } from './cut-off-notice';

interface Props {
  request: ConsentRequest;
  /** Where it is not the open router. */
  routerName?: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function PlanConsentDialog({
  request: { replaces, cutOff },
  routerName,
  onConfirm,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation('expiry');
  const open = useConnection().router;
  const router = routerName ?? open.name;
  return (
    <Sheet
      title={t(replaces ? 'consent.replaceTitle' : 'consent.startTitle')}
      onClose={onDismiss}
      footer={
        <CancelOr
          label={t(replaces ? 'consent.replace' : 'consent.start')}
          onPress={onConfirm}
          onCancel={onDismiss}
        />
      }
    >
      <Text>{t(`consent.${replaces?.owner ?? 'monitor'}`, { router })}</Text>
      {replaces && <Text color="muted">{t('consent.copy')}</Text>}
      <CutOffNotice users={cutOff} />
    </Sheet>
  );
}
