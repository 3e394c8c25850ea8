import { useImperativeHandle, type ReactNode } from 'react';
import type { LoginFormProps } from './login-form-props';

/** A phone keeps the password itself. */
export function LoginForm({ ref, onSubmit, children }: LoginFormProps): ReactNode {
  useImperativeHandle(ref, () => ({ requestSubmit: onSubmit }));
  return children;
}
