import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => focusManager.setFocused(undefined));

/** Moves the app to the `background`, or back to `active`. */
export const setAppState = (state) => act(() => listeners.forEach((listener) => listener(state)));
