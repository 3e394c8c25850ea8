import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { applyChange, scriptOf, type Change } from '@/hotspot/setup/change';
import { applyGuarded, mayLockOut } from '@/hotspot/setup/guarded-change';
import { CancelOr } from '@/ui/controls/cancel-or';
import { ExplainedError } from '@/ui/feedback/error-text';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { Commands, StepList } from './step-list';
import { SETUP_KEY } from './use-findings';
import { useLink } from './use-link';

interface Props {
  change: Change;
  title: string;
  /** Why the change is needed. */
  text?: string;
  onClose: () => void;
}

/** Every change to a router's set-up is shown here, row by row, before it is made or undone. */
export function ChangeSheet({ change: planned, title, text, onClose }: Props): ReactNode {
  const { t } = useTranslation('setup');
  const target = useRouterTarget();
  const queries = useQueryClient();
  const { router } = useConnection();
  const { canWrite } = useAccess();
  const { link, notice } = useLink();
  const [replanned, setReplanned] = useState<Change>();
  const change = replanned ?? planned;
  const { job, steps, undoes } = change;

  const work = useAction(async () => {
    const outcome = await (mayLockOut(change)
      ? applyGuarded(target, change, link)
      : applyChange(target, change));
    if (outcome.kind === 'timed-out') throw new ExplainedError(t('timedOut'));
    if (outcome.kind === 'changed') return setReplanned(outcome.change);
    void queries.invalidateQueries({ queryKey: SETUP_KEY });
    showToast(t(undoes ? 'sheet.undone' : 'sheet.done'));
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={work.busy ? undefined : onClose}
      footer={
        <CancelOr
          label={undoes ? t('undo') : t(`jobs.${job}`)}
          busy={work.busy}
          disabled={!canWrite}
          onPress={work.start}
          onCancel={onClose}
        />
      }
    >
      <ErrorNotice error={work.error} />
      {work.busy && notice}
      <ReadOnlyNotice />
      {replanned && <Notice tone="warning" title={t('sheet.changed')} />}
      {text && <Text>{text}</Text>}
      <Text kind="strong">
        {t(steps.length > 0 ? 'sheet.steps' : 'sheet.nothing', { router: router.name })}
      </Text>
      <StepList change={change} />
      {!undoes && (
        <Text kind="small" color="muted">
          {t('sheet.undoable')}
        </Text>
      )}
      <Commands lines={scriptOf(change)} />
    </Sheet>
  );
}
