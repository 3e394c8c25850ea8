import type { ReactNode } from 'react';
import { Button, type Action } from '../controls/button';
import { ErrorNotice } from '../feedback/notice';
import type { ActionState } from '../hooks/use-action';
import { Sheet } from './sheet';

interface Props {
  title: string;
  work: ActionState<[]>;
  button: Omit<Action, 'onPress'>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose one button starts work. It cannot be closed while that runs, so a failure is always seen. */
export function WorkSheet({ title, work, button, onClose, children }: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={work.busy ? undefined : onClose}
      footer={<Button grow {...button} busy={work.busy} onPress={work.start} />}
    >
      <ErrorNotice error={work.error} />
      {children}
    </Sheet>
  );
}
