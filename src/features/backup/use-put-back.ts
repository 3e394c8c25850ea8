import { useRef, useState } from 'react';
import { putBack, type PutBackResult } from '@/hotspot/backup/put-back';
import type { Source } from '@/hotspot/backup/source';
import { survey, type Survey } from '@/hotspot/backup/survey';
import type { RouterTarget } from '@/hotspot/router-target';
import { readAccess } from '@/routeros/menus/access';
import { routers } from '@/storage/tables/routers';
import { useTrackedWork, type Work } from '@/ui/overlays/progress-sheet';
import { useRouterVisit } from './use-router-visit';

interface Job {
  source: Source;
  targetId: string;
  /** Of the last run that was cut off or refused. */
  earlier?: PutBackResult;
}

type Step =
  | { kind: 'looking' }
  | { kind: 'failed'; error: unknown }
  | { kind: 'preview'; survey: Survey; canWrite: boolean }
  | { kind: 'ended'; result: PutBackResult };

export interface PutBackJob {
  now: { job: Job; step: Step } | undefined;
  work: Work | undefined;
  look(job: Job, typedPassword?: string): void;
  put(job: Job, title: string): void;
  close(): void;
}

async function preview(target: RouterTarget, source: Source): Promise<Step> {
  const { run, storage, routerId } = target;
  const found = await survey(target, source);
  const { canWrite } = await readAccess(run, storage.get(routers, { routerId })?.username ?? '');
  return { kind: 'preview', survey: found, canWrite };
}

export function usePutBack(): PutBackJob {
  const visit = useRouterVisit();
  const [work, track] = useTrackedWork();
  const [now, setNow] = useState<PutBackJob['now']>();
  const awaited = useRef<Promise<Step>>(undefined);

  /** A step that ends after its sheet was closed must not open it again. */
  function follow(job: Job, next: () => Promise<Step>): void {
    if (awaited.current) return;
    const pending = (awaited.current = next().catch((error: unknown): Step => ({ kind: 'failed', error })));
    setNow({ job, step: { kind: 'looking' } });
    void pending.then((step) => {
      if (awaited.current !== pending) return;
      awaited.current = undefined;
      setNow({ job: step.kind === 'ended' ? { ...job, earlier: step.result } : job, step });
    });
  }

  return {
    now,
    work,
    look: (job, typedPassword) =>
      follow(job, () => visit(job.targetId, (target) => preview(target, job.source), typedPassword)),
    put: (job, title) =>
      follow(job, async () => ({
        kind: 'ended',
        result: await track(title, 0, (options) =>
          visit(job.targetId, (target) => putBack(target, job.source, { ...options, earlier: job.earlier })),
        ),
      })),
    close() {
      awaited.current = undefined;
      setNow(undefined);
    },
  };
}
