import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopsHotspot } from '@/hotspot/setup/finding';
import { useConfirm } from '@/ui/overlays/confirm';
import { FindingNotice } from './finding-notice';
import { useFindings } from './use-findings';

/** For screens that issue vouchers. Shows nothing while a hotspot runs. */
export function StoppageNotice(): ReactNode {
  const stoppage = useFindings('hotspot').data?.find(stopsHotspot);
  return stoppage && <FindingNotice key={stoppage.trouble} finding={stoppage} />;
}

/** Asks before a voucher is sold that could not log in. It sends nothing while the hotspot is known to run. */
export function useMaySell(): () => Promise<boolean> {
  const { t } = useTranslation(['setup', 'sell']);
  const confirm = useConfirm();
  const query = useFindings('hotspot');
  return async () => {
    if (query.data && !query.data.some(stopsHotspot)) return true;
    // The hotspot may have been mended since. A check that fails stops no sale.
    const stoppage = (await query.refetch({ cancelRefetch: false })).data?.find(stopsHotspot);
    if (!stoppage) return true;
    const { title, text } = t(`troubles.${stoppage.trouble}`, { returnObjects: true });
    return confirm({ title, text, confirm: t('sell:sellAnyway') });
  };
}
