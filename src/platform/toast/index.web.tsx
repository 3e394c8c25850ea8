import { toast } from 'burnt';
import { Toaster } from 'burnt/web';
import type { Toasts } from './types';

export const toasts: Toasts = {
  show: (text) => void toast({ title: text, preset: 'none', duration: 3 }),
  // A toast must not swallow a tap meant for the header under it.
  Host: () => (
    <Toaster position="top-center" theme="system" toastOptions={{ style: { pointerEvents: 'none' } }} />
  ),
};
