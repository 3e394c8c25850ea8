import type { ReactNode } from 'react';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import type { ActionState } from '@/ui/hooks/use-action';
import { Column } from '@/ui/layout';

interface Props {
  title: string;
  actions?: ReactNode;
  submit: Pick<ActionState<[]>, 'start' | 'busy'>;
  submitLabel: string;
  /** This and the warning stay in view above the button, wherever the form is scrolled to. */
  error: unknown;
  warning?: ReactNode;
  children: ReactNode;
}

/** The frame of the forms that add and edit users. A read-only account cannot send them. */
export function UserFormScreen({
  submit,
  submitLabel,
  error,
  warning,
  children,
  ...header
}: Props): ReactNode {
  const { canWrite } = useAccess();
  return (
    <RouterScreen
      wide
      neverStale
      {...header}
      footer={
        <Column grow gap="sm">
          <ErrorNotice error={error} />
          {warning}
          <Button
            kind="primary"
            label={submitLabel}
            disabled={!canWrite}
            busy={submit.busy}
            onPress={submit.start}
          />
        </Column>
      }
    >
      <ReadOnlyNotice />
      <EnterSubmits value={canWrite ? submit.start : undefined}>{children}</EnterSubmits>
    </RouterScreen>
  );
}
