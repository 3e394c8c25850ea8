import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PutBackResult } from '@/hotspot/backup/put-back';
import type { PlanFailure } from '@/hotspot/backup/put-plans';
import { errorReason } from '@/ui/feedback/error-text';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';

interface Props {
  result: PutBackResult;
  finished: boolean;
  name: string;
}

export function PutResult({
  result: { added, missing, failedPlans, error },
  finished,
  name,
}: Props): ReactNode {
  const { t } = useTranslation(['backup', 'expiry']);
  function why(failure: PlanFailure): string {
    if (failure === 'would-cut-off') return t('put.would-cut-off');
    if (typeof failure === 'string') return t(`expiry:cannotEnforce.${failure}`);
    return errorReason(failure);
  }
  return (
    <>
      <Notice
        tone={finished ? 'good' : 'warning'}
        title={t('put.added', { count: added, name })}
        text={missing > 0 ? t('put.missing', { count: missing }) : undefined}
      />
      {[...failedPlans].map(([plan, failure]) => (
        <Notice key={plan} tone="danger" title={t('put.planFailed', { name: plan })} text={why(failure)} />
      ))}
      <ErrorNotice error={error} />
    </>
  );
}
