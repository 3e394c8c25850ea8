import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useEvidence } from '@/connection/use-evidence';
import { isEnded } from '@/hotspot/voucher/ending';
import { voucherStatus } from '@/hotspot/voucher/status';
import type { UserDetail } from '@/routeros/menus/users';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { StatusBadge } from '../users/status-badge';

const FIXES = ['addTime', 'renew'] as const;

export function UsageTile({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation(['vouchers', 'check']);
  const format = useFormat();
  const go = useGo();
  const { canWrite } = useAccess();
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
      {(isEnded(user) || status?.finishedBy === 'validity') && (
        <Notice
          title={t('form.ended.title')}
          text={t('form.ended.text')}
          actions={(canWrite ? FIXES : []).map((fix) => ({
            label: t(`check:fix.${fix}`),
            // This form would be out of date afterwards.
            onPress: () => go.replace('check', { userId: user.id, fix }),
          }))}
        />
      )}
    </Tile>
  );
}
