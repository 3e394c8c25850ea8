import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { IconButton, type Action } from '../controls/button';
import { Icon } from '../controls/icon';
import { Text } from '../text';
import { Sheet, useChoiceStyles } from './sheet';

interface SheetProps {
  title: string;
  actions: readonly Action[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: SheetProps): ReactNode {
  const styles = useChoiceStyles();
  const choose = (index: number): void => {
    onClose();
    actions[index]?.onPress();
  };
  return (
    <Sheet flush title={title} onClose={onClose}>
      {actions.map(({ label, icon, kind, disabled }, index) => {
        const danger = kind === 'danger' && 'danger';
        return (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => choose(index)}
            style={({ pressed }) => [styles.choice, pressed && styles.washed, disabled && styles.faded]}
          >
            {icon && <Icon name={icon} color={danger || 'accent'} />}
            <Text kind="strong" color={danger || 'ink'} style={styles.words}>
              {label}
            </Text>
          </Pressable>
        );
      })}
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
