import { toast } from 'burnt';
import type { Toasts } from './types';

export const toasts: Toasts = {
  show: (text) => void toast({ title: text, preset: 'none' }),
  Host: () => null,
};
