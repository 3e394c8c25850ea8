import { router as navigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouterSummary } from '@/hotspot/backup/summary';
import { routers } from '@/storage/tables/routers';
import { Button } from '@/ui/controls/button';
import { CancelOr } from '@/ui/controls/cancel-or';
import { Notice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { useRecord } from '@/ui/hooks/stored';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { Sheet } from '@/ui/overlays/sheet';
import { PutPreview } from './put-preview';
import { PutResult } from './put-result';
import type { PutBackJob } from './use-put-back';
import { VisitProblem } from './visit-problem';

interface Props {
  job: PutBackJob;
  summary: RouterSummary;
  age: string;
}

export function PutSheet({ job: { now, work, look, put, close }, summary, age }: Props): ReactNode {
  const { t } = useTranslation(['backup', 'common', 'connection']);
  const target = useRecord(routers, { routerId: now?.job.targetId });
  if (work) return <ProgressSheet {...work} />;
  if (!now || !target) return null;

  const { job, step } = now;
  const { name } = target;
  const title = t('put.title', { source: summary.router.name, target: name });
  const start = (): void => put(job, t('put.working', { name }));
  const edit = (): void => {
    close();
    navigation.push(`/routers/${target.id}`);
  };

  if (step.kind === 'ended') {
    const { missing, unconfirmed, failedPlans, error, cancelled } = step.result;
    const finished = missing + unconfirmed === 0 && failedPlans.size === 0 && !error && !cancelled;
    const next = finished
      ? { label: t('common:done'), onPress: close }
      : { label: t('put.again'), onPress: start };
    return (
      <Sheet
        title={t(finished ? 'put.done' : 'put.unfinished')}
        onClose={close}
        footer={<Button grow kind="primary" {...next} />}
      >
        <PutResult result={step.result} finished={finished} name={name} />
      </Sheet>
    );
  }

  const readOnly = step.kind === 'preview' && !step.canWrite;
  // A run that was cut off has its total to give and its batches to file, even with every user there.
  const hasWork =
    step.kind === 'preview' &&
    (step.survey.users.length + step.survey.plans.length + step.survey.pppoe.secrets.length > 0 ||
      job.earlier !== undefined);
  const footer = hasWork && (
    <CancelOr label={t('put.confirm')} disabled={readOnly} onPress={start} onCancel={close} />
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {step.kind === 'looking' && <Loading label={t('put.looking', { name })} />}
      {readOnly && (
        <Notice icon="eye-outline" title={t('connection:readOnly')} text={t('connection:readOnlyText')} />
      )}
      {step.kind === 'preview' && (
        <PutPreview
          survey={step.survey}
          hasWork={hasWork}
          name={name}
          age={age}
          currency={summary.currency}
        />
      )}
      {step.kind === 'failed' && (
        <VisitProblem
          router={target}
          error={step.error}
          onRetry={(password) => look(job, password)}
          actions={[
            { label: t('common:retry'), onPress: () => look(job) },
            { label: t('editRouter'), onPress: edit },
          ]}
        />
      )}
    </Sheet>
  );
}
