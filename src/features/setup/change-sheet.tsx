import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { applyChange, scriptOf, type Change } from '@/hotspot/setup/change';
import { Button } from '@/ui/controls/button';
import { CancelOr } from '@/ui/controls/cancel-or';
import { CopyButton } from '@/ui/controls/copy-button';
import { Icon } from '@/ui/controls/icon';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';
import { SETUP_KEY } from './use-findings';

interface Props {
  change: Change;
  title: string;
  /** Why the change is needed. */
  text?: string;
  onClose: () => void;
}

/** Every change to a router's set-up is shown here, row by row, before it is made or undone. */
export function ChangeSheet({ change: planned, title, text, onClose }: Props): ReactNode {
  const { t } = useTranslation(['setup', 'connectionTest']);
  const target = useRouterTarget();
  const queries = useQueryClient();
  const { router } = useConnection();
  const { canWrite } = useAccess();
  const [replanned, setReplanned] = useState<Change>();
  const [showsScript, setShowsScript] = useState(false);
  const change = replanned ?? planned;
  const { job, steps, undoes } = change;
  const script = scriptOf(change);

  const work = useAction(async () => {
    const outcome = await applyChange(target, change);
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
      <ReadOnlyNotice />
      {replanned && <Notice tone="warning" title={t('sheet.changed')} />}
      {text && <Text>{text}</Text>}
      <Text kind="strong">
        {t(steps.length > 0 ? 'sheet.steps' : 'sheet.nothing', { router: router.name })}
      </Text>
      {steps.map(({ purpose, subject }, index) => (
        <Row key={index} style={{ alignItems: 'flex-start' }}>
          <Icon name={undoes ? 'undo' : 'wrench-outline'} color="accent" size={22} />
          <Column gap="xs" style={{ flex: 1 }}>
            <Text>{t(`steps.${purpose}.${undoes ? 'undo' : 'do'}`)}</Text>
            {subject !== '' && (
              <Text kind="small" color="muted">
                {subject}
              </Text>
            )}
          </Column>
        </Row>
      ))}
      {!undoes && (
        <Text kind="small" color="muted">
          {t('sheet.undoable')}
        </Text>
      )}
      {showsScript ? (
        <>
          <CodeBlock lines={script} />
          <CopyButton lines={script} />
        </>
      ) : (
        steps.length > 0 && (
          <Button
            kind="quiet"
            icon="console-line"
            label={t('connectionTest:commands.show')}
            onPress={() => setShowsScript(true)}
          />
        )
      )}
    </Sheet>
  );
}
