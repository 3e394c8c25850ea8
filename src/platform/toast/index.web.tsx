import { toast } from 'burnt';
import { Toaster } from 'burnt/web';
import type { Toasts } from './types';

const ABOVE_THE_BUTTONS = { bottom: 140 };

export const toasts: Toasts = {
  show: (text) => void toast({ title: text, preset: 'none', duration: 3 }),
  // A toast must not swallow a tap meant for what is under it.
  Host: ({ look, direction }) => (
    <Toaster
      dir={direction}
      position="bottom-center"
      offset={ABOVE_THE_BUTTONS}
      mobileOffset={ABOVE_THE_BUTTONS}
      toastOptions={{ style: { ...look, border: 0, boxShadow: 'none', pointerEvents: 'none' } }}
    />
  ),
};
