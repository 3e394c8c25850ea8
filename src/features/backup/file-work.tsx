import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '@/hotspot/backup/backup-error';
import type { OnProgress } from '@/hotspot/backup/envelope';
import { MAX_BACKUP_BYTES } from '@/hotspot/backup/header';
import type { BulkOptions } from '@/hotspot/users/outcome';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { Progress } from '@/ui/feedback/progress';
import { useFormat } from '@/ui/format/use-format';
import type { Work } from '@/ui/overlays/progress-sheet';

const STEPS = 50;

/** A file's progress moves in steps, since each one draws the screen. */
export function inSteps({ onProgress }: Required<BulkOptions>): OnProgress {
  return (share) => onProgress(Math.floor(share * STEPS), STEPS);
}

export function FileProgress({ title, done, total }: Work): ReactNode {
  return <Progress done={done} total={total} label={title} />;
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
