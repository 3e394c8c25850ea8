import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useRouterClock } from '@/connection/router-data';
import { useAccess } from '@/connection/use-access';
import { useDeviceRecords, useNewSales } from '@/connection/use-evidence';
import { useRouterNow } from '@/connection/use-sales';
import { departureOf } from '@/hotspot/voucher/departed';
import { Notice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { History, LogLines } from './story';
import { VerdictSign } from './verdict-sign';

/** A code that the router no longer has. `wasListed` says that it was there when the users were last read. */
export function GoneCode({ name, wasListed }: { name: string; wasListed?: boolean }): ReactNode {
  const { t } = useTranslation('check');
  const go = useGo();
  const { canWrite } = useAccess();
  const lastKnownTime = useRouterNow();
  const now = useRouterClock().data?.now ?? lastKnownTime;
  const records = useDeviceRecords();
  useNewSales();
  if (!records.whole) return <Loading />;

  const card = records.issued.get(name);
  const sales = records.sales.salesOf(name);
  const traced = departureOf(name, records, now);
  const verdict = traced === 'never-existed' && wasListed ? 'removed' : traced;
  return (
    <>
      <VerdictSign
        name={name}
        tone="danger"
        {...t(`verdict.${verdict}`, { returnObjects: true })}
        actions={[{ label: t('fix.sell'), disabled: !canWrite, onPress: () => go.push('sell') }]}
      />
      <History comment="" card={card} sales={sales} firstLogin={sales.at(-1)} />
      <LogLines name={name} />
    </>
  );
}

export function UnknownCode({ salesUnread }: { salesUnread: boolean }): ReactNode {
  const { t } = useTranslation('check');
  const go = useGo();
  return (
    <>
      <VerdictSign tone="warning" {...t('verdict.never-existed', { returnObjects: true })} />
      {salesUnread && (
        <Notice
          title={t('salesUnread.title')}
          text={t('salesUnread.text')}
          actions={[{ label: t('salesUnread.open'), onPress: () => go.push('sales') }]}
        />
      )}
    </>
  );
}
