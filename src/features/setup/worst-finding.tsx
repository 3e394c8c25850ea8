import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { needsSetUp } from '@/hotspot/setup/finding';
import { FindingNotice } from './finding-notice';
import { useFindings } from './use-findings';

/** The worst that is wrong with the router's set-up, and the way to the rest. Nothing when all is well. */
export function WorstFinding(): ReactNode {
  const { t } = useTranslation('setup');
  const go = useGo();
  const [worst, ...others] = [...(useFindings('hotspot').data ?? []), ...(useFindings('limits').data ?? [])];
  const seeAll = { label: t('seeAll'), onPress: () => go.push('setup') };
  return (
    worst && (
      <FindingNotice
        key={worst.trouble}
        finding={worst}
        actions={others.length > 0 && !needsSetUp(worst) ? [seeAll] : []}
      />
    )
  );
}
