import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { NOT_REACHED } from '@/routeros/connection-test/cause';
import type { Problem } from '@/routeros/connection-test/diagnose';
import { remediesFor, serviceName, type AccountAdvice } from '@/routeros/connection-test/remedies';
import type { Endpoint } from '@/routeros/endpoint';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { Text } from '@/ui/text';
import { CertificateFacts } from './certificate-sheet';
import { CommandsButton } from './commands';

interface Props {
  problem: Problem;
  endpoint: Endpoint;
  /** The form already accepts a self-signed certificate, so only the approval is missing. */
  pinning: boolean;
  advice: AccountAdvice;
  onReview(): void;
  onTrust(pinnedKey: string): void;
  onSwitch(endpoint: Endpoint): void;
}

export function ProblemNotice({
  problem,
  endpoint,
  pinning,
  advice,
  onReview,
  onTrust,
  onSwitch,
}: Props): ReactNode {
  const { t } = useTranslation('connectionTest');
  const { cause, alternative, certificate } = problem;
  const message = pinning ? 'unapproved-certificate' : cause;
  // Nearly every new router stops here, so the way on is in the notice itself.
  const firstSight = message === 'untrusted-certificate' && certificate;
  const { OS } = Platform;
  const values = { host: endpoint.host, port: endpoint.port, service: serviceName(endpoint) };
  return (
    <Notice
      tone={pinning || firstSight ? 'warning' : 'danger'}
      title={t(`causes.${message}.title`, values)}
      text={t(`causes.${message}.text`, values)}
    >
      {NOT_REACHED.includes(cause) && (OS === 'android' || OS === 'ios') && (
        <Text kind="small">{t(`phoneHint.${OS}`)}</Text>
      )}
      {firstSight ? (
        <>
          <CertificateFacts certificate={firstSight} />
          <Button kind="primary" label={t('certificate.trust')} onPress={() => onTrust(firstSight.keyHash)} />
        </>
      ) : (
        certificate && (
          <Button icon="certificate-outline" label={t('certificate.review')} onPress={onReview} />
        )
      )}
      {alternative && (
        <>
          <Text kind="small">{t(alternative.tls ? 'other.encrypted' : 'other.clear')}</Text>
          <Button
            icon={alternative.tls ? 'lock-outline' : 'lock-open-variant-outline'}
            label={t(`other.use.${serviceName(alternative)}`, { port: alternative.port })}
            onPress={() => onSwitch(alternative)}
          />
        </>
      )}
      <CommandsButton remedies={remediesFor(problem, advice)} />
    </Notice>
  );
}
