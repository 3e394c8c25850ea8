import { useState } from 'react';
import { checkHotspot } from '@/hotspot/setup/check-hotspot';
import type { Finding } from '@/hotspot/setup/finding';
import type { Run } from '@/routeros/command';
import { diagnose, type Diagnosis } from '@/routeros/connection-test/diagnose';
import type { Endpoint, Login } from '@/routeros/endpoint';
import { useAbortable } from '@/ui/hooks/use-abortable';

interface Test {
  /** What was tested. */
  key: string;
  diagnosis?: Diagnosis;
  findings?: Finding[];
}

export interface DiagnosisState {
  busy: boolean;
  diagnosis?: Diagnosis;
  /** What is wrong with the hotspot of a router that answered. */
  findings: Finding[];
  start(endpoint: Endpoint, login: Login): void;
}

/** A test counts only while the form still holds what was tested, so no answer is shown for another router. */
export function useDiagnosis(endpoint: Endpoint | undefined, login: Login | undefined): DiagnosisState {
  const [test, setTest] = useState<Test>();
  const running = useAbortable();

  const current = endpoint && login && test?.key === keyOf(endpoint, login) ? test : undefined;
  return {
    busy: current !== undefined && !current.diagnosis,
    diagnosis: current?.diagnosis,
    findings: current?.findings ?? [],
    start(target, credentials) {
      const signal = running.begin();
      const key = keyOf(target, credentials);
      setTest({ key });
      let findings: Finding[] | undefined;
      const inspect = async (run: Run): Promise<unknown> => (findings = await checkHotspot(run));
      void diagnose(target, credentials, { signal, inspect }).then((diagnosis) => {
        if (!signal.aborted) setTest({ key, diagnosis, findings });
      });
    },
  };
}

function keyOf({ host, port, protocol, tls, pinnedKey }: Endpoint, { username, password }: Login): string {
  return JSON.stringify([host, port, protocol, tls, pinnedKey || '', username, password]);
}
