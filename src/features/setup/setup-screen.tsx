import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useRefreshAll } from '@/connection/use-router-query';
import { Notice } from '@/ui/feedback/notice';
import { FindingNotice } from './finding-notice';
import { KeptChanges } from './kept-changes';
import { PassedChecks } from './passed-checks';
import { SharingSwitch } from './sharing-switch';
import { useFindings } from './use-findings';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation(['setup', 'more']);
  const refresh = useRefreshAll();
  const hotspot = useFindings('hotspot', { freshSeconds: 0 });
  const limits = useFindings('limits', { freshSeconds: 0 });
  const network = useFindings('network', { freshSeconds: 0 });
  const data = hotspot.data &&
    limits.data &&
    network.data && [...hotspot.data, ...limits.data, ...network.data];
  return (
    <RouterScreen title={t('more:setup.title')} onRefresh={refresh}>
      <QueryView query={{ data, error: hotspot.error ?? limits.error ?? network.error, refetch: refresh }}>
        {(findings) => (
          <>
            {findings.length === 0 && (
              <Notice tone="good" title={t('allWell.title')} text={t('allWell.text')} />
            )}
            {findings.map((finding) => (
              <FindingNotice key={finding.trouble} finding={finding} />
            ))}
            <PassedChecks findings={findings} />
            <SharingSwitch />
          </>
        )}
      </QueryView>
      <KeptChanges />
    </RouterScreen>
  );
}
