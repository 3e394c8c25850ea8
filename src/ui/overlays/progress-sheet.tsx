import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulkOptions } from '@/hotspot/users/outcome';
import { Button } from '../controls/button';
import { Progress } from '../feedback/progress';
import { useAbortable } from '../hooks/use-abortable';
import { Sheet } from './sheet';

export interface Work {
  title: string;
  done: number;
  total: number;
  stop: () => void;
}

type Track = <Result>(
  title: string,
  total: number,
  job: (options: Required<BulkOptions>) => Promise<Result>,
) => Promise<Result>;

/** Runs long jobs, for a `ProgressSheet` or a bar of the screen's own. Leaving the screen cancels the one under way. */
export function useTrackedWork(): [Work | undefined, Track] {
  const [work, setWork] = useState<Work>();
  const running = useAbortable();
  const track: Track = (title, total, job) => {
    const { stop } = running;
    setWork({ title, done: 0, total, stop });
    return job({
      signal: running.begin(),
      onProgress: (done, all) =>
        setWork(
          (last) => last && (last.done === done && last.total === all ? last : { ...last, done, total: all }),
        ),
    }).finally(() => setWork(undefined));
  };
  return [work, track];
}

export function ProgressSheet({ title, done, total, stop }: Work): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const [stopping, setStopping] = useState(false);
  const cancel = (): void => {
    stop();
    setStopping(true);
  };
  return (
    <Sheet
      title={title}
      onClose={undefined}
      footer={<Button grow label={t('common:cancel')} busy={stopping} onPress={cancel} />}
    >
      <Progress
        done={done}
        total={total}
        label={total > 0 ? t('bulk.progress', { done, total }) : t('bulk.looking')}
      />
    </Sheet>
  );
}
