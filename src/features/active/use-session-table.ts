import { useWideWindow } from '@/ui/layout';

/** Nine columns beside the rail need more room than other lists. */
export const useSessionTable = (): boolean => useWideWindow(1180);
