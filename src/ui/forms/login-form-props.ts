import type { ReactNode, Ref } from 'react';

export interface LoginFormHandle {
  requestSubmit(): void;
}

export interface LoginFormProps {
  ref: Ref<LoginFormHandle>;
  /** What a password manager files the password under. */
  account: string;
  onSubmit: () => void;
  /** Holds a field whose `autoComplete` is `current-password`. */
  children: ReactNode;
}
