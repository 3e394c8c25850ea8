import { useState, type ReactNode } from 'react';
import { IconButton, Button, type Action } from './button';
import { Column } from './layout';
import { Sheet } from './sheet';

interface SheetProps {
  title: string;
  actions: readonly Action[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: SheetProps): ReactNode {
  const choose = (action: Action): void => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm">
        {actions.map((action) => (
          <Button key={action.label} {...action} onPress={() => choose(action)} />
        ))}
      </Column>
    </Sheet>
  );
}

interface MenuProps {
  /** The button's accessible name. */
  label: string;
  title?: string;
  actions: readonly Action[];
  onSign?: boolean;
}

/** Three dots that open further actions. */
export function ActionMenu({ label, title = label, actions, onSign }: MenuProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onSign={onSign} onPress={() => setOpen(true)} />
      {open && <ActionSheet title={title} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
