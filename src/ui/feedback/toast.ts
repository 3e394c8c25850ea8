import { toasts } from '@/platform/toast';
import { forSystem } from '../translations/reading-order';

/** One line, since Android shows no more. Never the only sign of a failure. */
export function showToast(text: string): void {
  toasts.show(forSystem(text));
}
