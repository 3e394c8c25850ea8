import { bytesToHex } from '@noble/hashes/utils.js';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { randomBytes } from '@/platform/random';
import { serviceName } from '@/routeros/connection-test/remedies';
import type { Endpoint, Login } from '@/routeros/endpoint';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { Column } from '@/ui/layout';
import { CertificateSheet } from './certificate-sheet';
import { ConnectedNotice } from './connected-notice';
import { ProblemNotice } from './problem-notice';
import { useDiagnosis } from './use-diagnosis';

export interface Tester {
  test(): void;
  /** Whether what the form holds now has been tested, and worked. */
  passed: boolean;
}

interface Props {
  /** The form's values; undefined while they are incomplete. */
  endpoint: Endpoint | undefined;
  login: Login | undefined;
  acceptSelfSigned: boolean;
  /** Finds the service where the form leaves it open. Undefined if the operator declines what was found. */
  settle(): Promise<Endpoint | undefined>;
  onIncomplete(): void;
  /** The operator chose another service on the same host. It is tested at once. */
  onSwitch(endpoint: Endpoint): void;
  /** The operator approved this key. It is tested at once. */
  onTrust(pinnedKey: string): void;
  ref?: Ref<Tester>;
}

/** The "Test connection" button, its verdict and the ways out of each failure. */
export function ConnectionTest({ endpoint, login, ref, ...form }: Props): ReactNode {
  const { t } = useTranslation('connectionTest');
  const { busy, diagnosis, findings, away, start } = useDiagnosis(endpoint, login);
  const [review, setReview] = useState<'asked' | 'dismissed'>();
  // Kept while the form is open, since the operator may already have pasted it into the router.
  const [newPassword] = useState(() => bytesToHex(randomBytes(10)));

  function test(target = endpoint): void {
    if (!target || !login) return form.onIncomplete();
    setReview(undefined);
    start(target, login);
  }
  const settling = useAction(async () => {
    if (!endpoint || !login) return form.onIncomplete();
    const settled = await form.settle();
    if (settled) test(settled);
  });
  useImperativeHandle(ref, () => ({ test: settling.start, passed: diagnosis?.ok === true }));

  // After a switch the form's own endpoint is tested, since it may know an approved key for that port.
  const switchingTo = useRef<Endpoint>(undefined);
  useEffect(() => {
    const wanted = switchingTo.current;
    if (!wanted || endpoint?.port !== wanted.port || serviceName(endpoint) !== serviceName(wanted)) return;
    switchingTo.current = undefined;
    test();
  });

  function trust(pinnedKey: string): void {
    form.onTrust(pinnedKey);
    test(endpoint && { ...endpoint, pinnedKey });
  }

  const advice = endpoint && { service: endpoint, newPassword, loggedInAs: login?.username };
  const problem = diagnosis?.ok === false ? diagnosis : undefined;
  // A changed key never opens the dialog by itself: its warning must be read first.
  const firstUse =
    problem?.cause === 'untrusted-certificate' && (form.acceptSelfSigned || endpoint?.protocol === 'api');
  const reviewing = review === 'asked' || (firstUse && review !== 'dismissed');

  return (
    <Column>
      <Button icon="lan-connect" label={t('test')} busy={busy || settling.busy} onPress={settling.start} />
      {advice && diagnosis?.ok && (
        <ConnectedNotice connected={diagnosis} advice={advice} findings={findings} />
      )}
      {away && (
        <Notice
          tone={away === 'same-key' ? 'good' : 'warning'}
          {...t(`away.${away}`, { returnObjects: true })}
        />
      )}
      {endpoint && advice && problem && (
        <ProblemNotice
          problem={problem}
          endpoint={endpoint}
          pinning={firstUse}
          advice={advice}
          onReview={() => setReview('asked')}
          onTrust={trust}
          onSwitch={(other) => {
            switchingTo.current = other;
            form.onSwitch(other);
          }}
        />
      )}
      {endpoint && problem?.certificate && reviewing && (
        <CertificateSheet
          certificate={problem.certificate}
          host={endpoint.host}
          changed={problem.cause === 'changed-certificate'}
          onClose={() => setReview('dismissed')}
          onTrust={trust}
        />
      )}
    </Column>
  );
}
