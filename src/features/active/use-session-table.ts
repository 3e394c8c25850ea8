import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/ui/text-size';

/** Nine columns beside the rail need more than the least that counts as a wide window. */
const LEAST_WIDTH = 1180;

export function useSessionTable(): boolean {
  return useWindowDimensions().width >= LEAST_WIDTH * Math.max(1, useFontScale());
}
