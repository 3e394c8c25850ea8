import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { Sheet } from '@/ui/overlays/sheet';
import { DEVICES_KEY } from './device-data';

interface Props {
  title: string;
  dirty: boolean;
  /** Checks the fields and, if they pass, saves the rule. */
  submit: (onSaved: () => void) => Promise<unknown>;
  onClose: () => void;
  /** Given the way to save, for the Enter key. */
  children: (save: () => void) => ReactNode;
}

/** The frame of a form that adds a rule. A failed save leaves it open with what was typed. */
export function RuleSheet({ title, dirty, submit, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const [asking, setAsking] = useState(false);
  const save = useAction(() =>
    submit(() => {
      void queries.invalidateQueries({ queryKey: DEVICES_KEY });
      showToast(t('saved'));
      onClose();
    }),
  );
  async function leave(): Promise<void> {
    setAsking(dirty);
    if (!dirty || (await confirm({ ...t('discard', { returnObjects: true }), danger: true }))) onClose();
    setAsking(false);
  }
  // A phone shows only one sheet at a time.
  if (asking) return null;
  return (
    <Sheet
      title={title}
      onClose={save.busy ? undefined : () => void leave()}
      footer={<Button grow kind="primary" label={t('save')} busy={save.busy} onPress={save.start} />}
    >
      {children(() => save.start())}
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
