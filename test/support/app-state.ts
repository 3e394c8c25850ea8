import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setInFront } from '@/lib/foreground';
import { stopTimers } from './phone-timers';

const listeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => {
  focusManager.setFocused(undefined);
  setInFront(true);
});

/** Moves the app to the `background`, where its timers stop, or back to `active`. */
export const setAppState = (state) =>
  act(() => {
    stopTimers(state === 'background');
    listeners.forEach((listener) => listener(state));
  });
