import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { Privacy } from './types';

const FULL_BLUR = 1;
let blocks = 0;

// A call fails only while the app has no window, and so nothing to hide.
const attempt = (call: Promise<void>): void => void call.catch(() => undefined);

function blockScreenshots(): () => void {
  // iOS leaves masked fields out of screenshots by itself.
  if (Platform.OS !== 'android') return () => undefined;
  const key = `block-${++blocks}`;
  attempt(preventScreenCaptureAsync(key));
  return () => attempt(allowScreenCaptureAsync(key));
}

function blockWhileAway(): () => void {
  let allow: (() => void) | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return void (allow ??= blockScreenshots());
    allow?.();
    allow = undefined;
  });
  return () => {
    subscription.remove();
    allow?.();
  };
}

export const privacy: Privacy = {
  blockScreenshots,
  hideFromAppSwitcher(strictly) {
    // Up to Android 12 one flag serves for both, and the picture may be taken before a flag set on leaving applies.
    if (Platform.OS === 'android') return strictly ? blockScreenshots() : blockWhileAway();
    attempt(enableAppSwitcherProtectionAsync(FULL_BLUR));
    return () => attempt(disableAppSwitcherProtectionAsync());
  },
};
