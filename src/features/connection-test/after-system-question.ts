import { AppState } from 'react-native';

/**
 * Calls back once, when a question from the system has been answered. iOS makes the app inactive meanwhile.
 * Leaving the app ends the wait, since the phone may come back on another network.
 */
export function afterSystemQuestion(answered: () => void, signal: AbortSignal): void {
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'inactive') return;
    changes.remove();
    if (state === 'active') answered();
  });
  signal.addEventListener('abort', () => changes.remove());
}
