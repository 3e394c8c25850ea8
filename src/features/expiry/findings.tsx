import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import type { ExpiryCheck } from '@/hotspot/expiry/check';
import type { RepairChoices } from '@/hotspot/expiry/repair-plan';
import { scriptOwner } from '@/hotspot/scripts/script-owner';
import { FLAGGED, SCHEDULER_BLOCKED } from '@/hotspot/setup/device-mode';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { FindingNotice } from '../setup/finding-notice';
import { UserNames } from './user-names';

interface Props {
  check: ExpiryCheck;
  onRepair: (choices: RepairChoices) => void;
}

/** What the check found, the most harmful first. */
export function Findings({ check, onRepair }: Props): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  const go = useGo();
  const { canWrite } = useAccess();
  const { overdue, damaged, repriced, lowDisk } = check;
  const misdated = check.misdated.map(({ user }) => user);
  const offersTakeOver =
    check.evidence.now !== undefined &&
    !check.monitorBlock &&
    check.plans.some(({ profile, fault }) => !fault && scriptOwner(profile) === 'mikhmon');
  const unstamped = check.unstamped.map(({ user }) => user);
  const uncounted = check.uncounted.map(({ user }) => user);
  const [firstDamaged] = damaged;
  return (
    <>
      {overdue.length > 0 && (
        <Notice tone="danger" icon="timer-alert-outline" title={t('overdue', { count: overdue.length })}>
          <UserNames users={overdue} />
        </Notice>
      )}
      {misdated.length > 0 && (
        <Notice tone="danger" icon="clock-alert-outline" title={t('misdated', { count: misdated.length })}>
          <UserNames users={misdated} />
        </Notice>
      )}
      {unstamped.length > 0 && (
        <Notice tone="danger" icon="infinity" title={t('unstamped', { count: unstamped.length })}>
          <UserNames users={unstamped} />
        </Notice>
      )}
      {uncounted.length > 0 && (
        <Notice tone="danger" title={t('uncounted', { count: uncounted.length })}>
          <UserNames users={uncounted} />
        </Notice>
      )}
      {check.monitorBlock && (
        <FindingNotice finding={check.monitorBlock === 'flagged' ? FLAGGED : SCHEDULER_BLOCKED} />
      )}
      {repriced.length > 0 && (
        <Notice
          tone="warning"
          title={t('repriced.title', { count: repriced.length })}
          text={t('repriced.text')}
        >
          <UserNames users={repriced} />
        </Notice>
      )}
      {firstDamaged && (
        <Notice
          tone="warning"
          title={t('damaged.title', { count: damaged.length })}
          text={t('damaged.text')}
          actions={[
            {
              label: t('damaged.open', { name: firstDamaged.name }),
              onPress: () => go.push(`user/${firstDamaged.id}`),
            },
          ]}
        >
          {damaged.length > 1 && <UserNames users={damaged} />}
        </Notice>
      )}
      {lowDisk !== undefined && (
        <Notice
          tone="warning"
          icon="harddisk"
          title={t('disk.title')}
          text={t('disk.text', { free: format.bytes(lowDisk) })}
          actions={[{ label: t('disk.open'), onPress: () => go.push('sales') }]}
        />
      )}
      {offersTakeOver && (
        <Notice
          title={t('takeOver.title')}
          text={t('takeOver.text')}
          actions={[
            { label: t('takeOver.action'), disabled: !canWrite, onPress: () => onRepair({ takeOver: true }) },
          ]}
        />
      )}
    </>
  );
}
