import type { ReactNode } from 'react';
import { FieldFrame, Input } from './input';

interface Props {
  label: string;
  hint?: string;
  autoFocus?: boolean;
  autoComplete?: 'current-password';
  value: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** A masked field that is asked for by itself. */
export function PasswordField({ hint, onChange, onSubmit, ...input }: Props): ReactNode {
  return (
    <FieldFrame label={input.label} hint={hint}>
      <Input secureTextEntry {...input} onChangeText={onChange} onSubmitEditing={() => onSubmit()} />
    </FieldFrame>
  );
}
