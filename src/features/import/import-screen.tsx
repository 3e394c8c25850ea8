import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResource } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { MOST_FILE_BYTES, MOST_ROWS } from '@/hotspot/import/read-table';
import { isSettled } from '@/hotspot/import/send';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { goBack } from '@/ui/screen';
import { Review } from './review';
import { useImport, type Import, type Reviewed } from './use-import';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const format = useFormat();
  // What the account may do is asked only once the router has answered something.
  useResource();
  const job = useImport();
  const { stage, error, busy } = job;

  if (stage.at === 'reviewed') {
    return (
      <RouterScreen
        list
        neverStale
        title={t('title')}
        banner={error ? <ErrorNotice error={error} /> : undefined}
        footer={<ReviewActions job={job} reviewed={stage} />}
      >
        <Review reviewed={stage} onChoose={(missing, profile) => job.choose(stage, missing, profile)} />
        {job.work && <ProgressSheet {...job.work} />}
      </RouterScreen>
    );
  }

  const working = busy && (stage.at === 'reading' || stage.at === 'checking');
  const limits = { size: format.bytes(MOST_FILE_BYTES), rows: MOST_ROWS };
  const retry =
    stage.at === 'checking'
      ? [{ label: t('common:retry'), onPress: () => job.check(stage.fileName, stage.file) }]
      : [];
  const unclear = stage.at === 'refused' && stage.refusal === 'uptime-unclear' ? stage.picked : undefined;
  const answers = unclear
    ? (['limit', 'used'] as const).map((meaning) => ({
        label: t(`uptimeIs.${meaning}`),
        onPress: () => job.read(unclear, meaning),
      }))
    : [];
  const choose = (
    <Button
      grow
      kind="primary"
      icon="file-import-outline"
      label={t('choose')}
      busy={working}
      onPress={job.pick}
    />
  );
  return (
    <RouterScreen neverStale title={t('title')} footer={choose}>
      <ReadOnlyNotice />
      <ErrorNotice error={error} actions={retry} />
      {stage.at === 'refused' && (
        <Notice
          tone={answers.length > 0 ? 'warning' : 'danger'}
          actions={answers}
          title={t(`refused.${stage.refusal}.title`)}
          text={t(`refused.${stage.refusal}.text`, limits)}
        />
      )}
      {working ? (
        <Loading label={t(stage.at === 'reading' ? 'reading' : 'checking')} />
      ) : (
        !unclear && (
          <EmptyState icon="file-delimited-outline" title={t('start.title')} text={t('start.text')} />
        )
      )}
    </RouterScreen>
  );
}

function ReviewActions({ job, reviewed }: { job: Import; reviewed: Reviewed }): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const { canWrite } = useAccess();
  const { preview, result } = reviewed;
  const count = preview.ready.length;
  const firstTry = count > 0 ? t('import', { count }) : t('nothingToAdd');
  return (
    <>
      <Button grow label={t('chooseAnother')} disabled={job.busy} onPress={job.pick} />
      {result?.outcomes.every(isSettled) ? (
        <Button grow kind="primary" label={t('common:done')} onPress={goBack} />
      ) : (
        <Button
          grow
          kind="primary"
          label={result ? t('retry') : firstTry}
          disabled={!canWrite || count === 0 || job.busy}
          onPress={() => job.send(reviewed)}
        />
      )}
    </>
  );
}
