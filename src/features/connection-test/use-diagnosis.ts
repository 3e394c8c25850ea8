import { useState } from 'react';
import { checkHotspot } from '@/hotspot/setup/check-hotspot';
import type { Finding } from '@/hotspot/setup/finding';
import type { Run } from '@/routeros/command';
import { NOT_REACHED } from '@/routeros/connection-test/cause';
import { checkAway, type AwayVerdict } from '@/routeros/connection-test/check-away';
import { diagnose, type Diagnosis } from '@/routeros/connection-test/diagnose';
import type { Endpoint, Login } from '@/routeros/endpoint';
import { useAbortable } from '@/ui/hooks/use-abortable';
import { afterSystemQuestion } from './after-system-question';

interface Test {
  /** What was tested. */
  key: string;
  diagnosis?: Diagnosis;
  findings?: Finding[];
  away?: AwayVerdict;
}

export interface DiagnosisState {
  busy: boolean;
  diagnosis?: Diagnosis;
  /** What is wrong with the hotspot of a router that answered. */
  findings: Finding[];
  away?: AwayVerdict;
  start(endpoint: Endpoint, login: Login): void;
}

/** A test counts only while the form still holds what was tested, so no answer is shown for another router. */
export function useDiagnosis(endpoint: Endpoint | undefined, login: Login | undefined): DiagnosisState {
  const [test, setTest] = useState<Test>();
  const running = useAbortable();

  function start(target: Endpoint, credentials: Login): void {
    const signal = running.begin();
    const key = keyOf(target, credentials);
    setTest({ key });
    let findings: Finding[] | undefined;
    const inspect = async (run: Run): Promise<unknown> => (findings = await checkHotspot(run));
    const diagnosed = diagnose(target, credentials, { signal, inspect }).then((diagnosis) => {
      if (!signal.aborted) setTest({ key, diagnosis, findings });
      return diagnosis;
    });
    void Promise.all([checkAway(target, signal), diagnosed]).then(([away]) => {
      if (away && !signal.aborted) setTest((last) => last && { ...last, away });
    });
    // iOS refuses the first connection while it asks for leave to use the local network.
    afterSystemQuestion(() => {
      void diagnosed.then((diagnosis) => {
        if (!signal.aborted && !diagnosis.ok && NOT_REACHED.includes(diagnosis.cause))
          start(target, credentials);
      });
    }, signal);
  }

  const current = endpoint && login && test?.key === keyOf(endpoint, login) ? test : undefined;
  return {
    busy: current !== undefined && !current.diagnosis,
    diagnosis: current?.diagnosis,
    findings: current?.findings ?? [],
    away: current?.away,
    start,
  };
}

function keyOf(endpoint: Endpoint, { username, password }: Login): string {
  const { host, port, protocol, tls, pinnedKey, away } = endpoint;
  return JSON.stringify([host, port, protocol, tls, pinnedKey || '', away, username, password]);
}
