import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { StayAwake } from './types';

let holds = 0;

export const stayAwake: StayAwake = () => {
  const tag = `work-${++holds}`;
  // A call fails only while the app has no window.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
};
