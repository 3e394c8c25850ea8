import type { CSSProperties, ReactNode } from 'react';

export interface Toasts {
  /** One line, since Android shows no more. Never the only sign of a failure. */
  show(text: string): void;
  /** Mounted once, at the root. A phone's toasts keep the system's look. */
  Host(props: { look: CSSProperties; direction: 'ltr' | 'rtl' }): ReactNode;
}
