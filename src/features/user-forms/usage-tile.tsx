import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useEvidence } from '@/connection/use-evidence';
import { voucherStatus } from '@/hotspot/voucher/status';
import type { UserDetail } from '@/routeros/menus/users';
import { Button } from '@/ui/controls/button';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { StatusBadge } from '../users/status-badge';

export function UsageTile({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation('vouchers');
  const format = useFormat();
  const go = useGo();
  const evidence = useEvidence();
  const status = evidence && voucherStatus(user, evidence);
  return (
    <Tile style={{ flexGrow: 0 }}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Row>{status && <StatusBadge status={status} disabled={user.disabled} />}</Row>
        <Button
          kind="quiet"
          icon="magnify"
          label={t('usage.check')}
          onPress={() => go.push('check', { userId: user.id })}
        />
      </Row>
      <Facts
        facts={[
          [t('usage.time'), format.duration(status?.timeUsed ?? user.uptime)],
          [t('usage.data'), format.bytes(status?.dataUsed ?? user.uploaded + user.downloaded)],
          [t('usage.until'), status?.expiresAt ? format.wallTime(status.expiresAt) : undefined],
        ]}
      />
    </Tile>
  );
}
