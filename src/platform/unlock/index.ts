import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Unlock } from './types';

export const unlock: Unlock = {
  supported: true,
  async prompt(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-screen-lock';
      return (await authenticateAsync({ promptMessage })).success ? 'unlocked' : 'refused';
    } catch {
      return 'refused';
    }
  },
};
