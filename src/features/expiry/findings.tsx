import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import type { ClockReading } from '@/hotspot/clock/reading';
import type { ExpiryCheck } from '@/hotspot/expiry/check';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { CodeBlock } from '@/ui/text/code-block';
import { UserNames } from './user-names';

const ALLOW_SCHEDULER = '/system device-mode update scheduler=yes';

function ClockFinding({ clock }: { clock: ClockReading | undefined }): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  if (!clock) return <Notice tone="warning" title={t('clock.hidden.title')} text={t('clock.hidden.text')} />;
  if (!clock.fault) return null;
  const kind = clock.fault === 'unconfirmed' && !clock.trusted ? 'waiting' : clock.fault;
  const times = { router: format.wallTime(clock.now), phone: format.wallTime(clock.phoneNow) };
  return (
    <Notice
      tone={kind === 'wrong' ? 'danger' : 'warning'}
      icon="clock-alert-outline"
      title={t(`clock.${kind}.title`)}
      text={t(`clock.${kind}.text`, times)}
    />
  );
}

/** What the check found, the most harmful first. */
export function Findings({ check }: { check: ExpiryCheck }): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  const go = useGo();
  const { overdue, damaged, lowDisk } = check;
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
      {check.schedulerBlocked && (
        <Notice tone="danger" title={t('blocked.title')} text={t('blocked.text')}>
          <CodeBlock lines={[ALLOW_SCHEDULER]} />
        </Notice>
      )}
      <ClockFinding clock={check.clock} />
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
    </>
  );
}
