import { useFocusEffect } from 'expo-router';
import { privacy } from '@/platform/privacy';

/** For a screen that takes a router's password. */
export function useNoScreenshots(): void {
  useFocusEffect(privacy.blockScreenshots);
}
