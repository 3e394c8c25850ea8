import { useState } from 'react';
import { useConnection } from '@/connection/connection';
import { put } from '@/storage/table';
import { DEFAULT_PRINT_CHOICES, printChoices, type PrintChoices } from '@/storage/tables/print-choices';
import { useStorage } from '@/ui/hooks/stored';

export interface Choosing {
  choices: PrintChoices;
  choose: (changes: Partial<PrintChoices>) => void;
  error: unknown;
}

/** A choice holds for this screen even when the phone is too full to remember it. */
export function useChoices(): Choosing {
  const storage = useStorage();
  const place = { routerId: useConnection().router.id };
  const [choices, setChoices] = useState(storage.get(printChoices, place) ?? DEFAULT_PRINT_CHOICES);
  const [error, setError] = useState<unknown>();
  const choose = (changes: Partial<PrintChoices>): void => {
    const changed = { ...choices, ...changes };
    setChoices(changed);
    storage.save([put(printChoices, place, changed)]).then(() => setError(undefined), setError);
  };
  return { choices, choose, error };
}
