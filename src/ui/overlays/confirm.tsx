import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { CancelOr } from '../controls/cancel-or';
import { Text } from '../text';
import { Sheet } from './sheet';

export interface Question {
  title: string;
  /** Names what is affected, and on which router. */
  text: string;
  /** The verb, such as "Delete". */
  confirm: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) =>
        setOpen((earlier) => {
          earlier?.resolve(false);
          return { ...question, resolve };
        }),
      ),
    [],
  );
  const answer = (agreed: boolean): void => {
    open?.resolve(agreed);
    setOpen(undefined);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Sheet
          title={open.title}
          onClose={() => answer(false)}
          footer={
            <CancelOr
              kind={open.danger ? 'danger' : 'primary'}
              label={open.confirm}
              onPress={() => answer(true)}
              onCancel={() => answer(false)}
            />
          }
        >
          <Text>{open.text}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
