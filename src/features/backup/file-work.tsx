import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '@/hotspot/backup/backup-error';
import type { OnProgress } from '@/hotspot/backup/envelope';
import { MAX_BACKUP_BYTES } from '@/hotspot/backup/header';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { Progress } from '@/ui/feedback/progress';
import { useFormat } from '@/ui/format/use-format';

const STEPS = 50;

type Track = <Result>(work: (onProgress: OnProgress) => Promise<Result>) => Promise<Result>;

/** A bar that shows while a file is locked or opened. It moves in steps, since each one draws the screen. */
export function useFileProgress(label: string): [ReactNode, Track] {
  const [step, setStep] = useState<number>();
  const track: Track = (work) => {
    setStep(0);
    return work((share) => setStep(Math.floor(share * STEPS))).finally(() => setStep(undefined));
  };
  return [step === undefined ? undefined : <Progress done={step} total={STEPS} label={label} />, track];
}

export function FileProblem({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('backup');
  const limit = useFormat().bytes(MAX_BACKUP_BYTES);
  if (!(error instanceof BackupError)) return <ErrorNotice error={error} />;
  const { problem } = error;
  return (
    <Notice
      tone="danger"
      title={t(`problems.${problem}.title`)}
      text={t(`problems.${problem}.text`, { limit })}
    />
  );
}
