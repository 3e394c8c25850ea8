import { useState } from 'react';
import { changeSettings } from '@/storage/change-settings';
import { useStorage } from '@/ui/hooks/stored';

export type ChangeSettings = (change: Parameters<typeof changeSettings>[1]) => void;

/** Saves each change in turn; none is dropped while another is being saved. */
export function useChangeSettings(): { change: ChangeSettings; error: unknown } {
  const storage = useStorage();
  const [error, setError] = useState<unknown>();
  return {
    error,
    change: (change) => void changeSettings(storage, change).then(() => setError(undefined), setError),
  };
}
