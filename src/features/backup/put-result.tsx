import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PutBackResult } from '@/hotspot/backup/put-back';
import type { PlanFailure } from '@/hotspot/backup/put-plans';
import { asRead } from '@/routeros/values/raw-text';
import { errorReason } from '@/ui/feedback/error-text';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';

interface Props {
  result: PutBackResult;
  finished: boolean;
  name: string;
}

export function PutResult({
  result: { added, unconfirmed, missing, failedPlans, refusedSettings, error },
  finished,
  name,
}: Props): ReactNode {
  const { t } = useTranslation(['backup', 'expiry', 'transfer']);
  function why(failure: PlanFailure): string {
    if (failure === 'would-cut-off') return t('put.would-cut-off');
    if (typeof failure === 'string') return t(`expiry:cannotEnforce.${failure}`);
    return errorReason(failure);
  }
  return (
    <>
      {unconfirmed > 0 ? (
        <Notice
          tone="warning"
          title={t('transfer:unconfirmed', { count: unconfirmed })}
          text={t('transfer:unconfirmedText')}
        />
      ) : (
        <Notice
          tone={finished ? 'good' : 'warning'}
          title={t('put.added', { count: added, name })}
          text={missing > 0 ? t('put.missing', { count: missing }) : undefined}
        />
      )}
      {[...refusedSettings].map(([plan, settings]) => (
        <Notice
          key={plan}
          tone="warning"
          title={t('put.settingsRefused', { name: asRead(plan) })}
          text={t('put.settingsRefusedText', { settings: settings.join(', ') })}
        />
      ))}
      {[...failedPlans].map(([plan, failure]) => (
        <Notice
          key={plan}
          tone="danger"
          title={t('put.planFailed', { name: asRead(plan) })}
          text={why(failure)}
        />
      ))}
      <ErrorNotice error={error} />
    </>
  );
}
