import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { writeReport } from '@/hotspot/router-test/report';
import { testRouter, type TestResult } from '@/hotspot/router-test/test-router';
import { sharing } from '@/platform/share';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Progress } from '@/ui/feedback/progress';
import { EmptyState } from '@/ui/feedback/states';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { ResultView } from './result-view';

export function RouterTestScreen(): ReactNode {
  const { t } = useTranslation(['routerTest', 'more']);
  const { router } = useConnection();
  const target = useRouterTarget();
  const { canWrite } = useAccess();
  const confirm = useConfirm();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [tested, setTested] = useState<{ result: TestResult; report: string }>();

  const test = useAction(async () => {
    const title = t('ask.title', { router: router.name });
    if (!(await confirm({ title, text: t('ask.text'), confirm: t('ask.confirm') }))) return;
    setTested(undefined);
    setProgress({ done: 0, total: 1 });
    const result = await testRouter(target, router, (done, total) => setProgress({ done, total })).finally(
      () => setProgress(undefined),
    );
    setTested({ result, report: await writeReport(result) });
  });
  const share = useAction((report: string) => sharing.text(report, 'router-test.txt'));
  const error = test.error ?? share.error;

  return (
    <RouterScreen
      neverStale
      title={t('more:test.title')}
      banner={error ? <ErrorNotice error={error} /> : undefined}
      footer={
        <>
          <Button
            grow
            kind={tested ? 'secondary' : 'primary'}
            label={t(tested ? 'again' : 'start')}
            busy={progress !== undefined}
            disabled={!canWrite}
            onPress={test.start}
          />
          {tested && (
            <Button grow kind="primary" label={t('share')} onPress={() => share.start(tested.report)} />
          )}
        </>
      }
    >
      <ReadOnlyNotice />
      {tested ? (
        <ResultView {...tested} />
      ) : (
        <EmptyState icon="stethoscope" title={t('intro.title')} text={t('intro.text')} />
      )}
      {progress && <Progress {...progress} label={t('testing')} />}
    </RouterScreen>
  );
}
