import type { ReactNode, Ref } from 'react';
import type { LoginFormProps } from './login-form-props';

/** A browser's password manager saves and fills only a real form that names its account. */
export function LoginForm({ ref, account, onSubmit, children }: LoginFormProps): ReactNode {
  return (
    <form
      ref={ref as Ref<HTMLFormElement>}
      // Were it ever sent, the password must not end up in an address.
      method="post"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      <input hidden readOnly type="text" name="username" autoComplete="username" value={account} />
      {children}
    </form>
  );
}
