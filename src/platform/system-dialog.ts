import { Listeners } from '@/lib/listeners';

const listeners = new Listeners();
let open = 0;

function count(change: number): void {
  open += change;
  listeners.notify();
}

/** The share sheet, the print dialog and the file picker. On iOS they open under our sheets, which must step aside. */
export const systemDialog = {
  subscribe: listeners.subscribe,
  isOpen: (): boolean => open > 0,
  async show<Result>(dialog: () => Promise<Result>): Promise<Result> {
    count(1);
    try {
      return await dialog();
    } finally {
      count(-1);
    }
  },
};
