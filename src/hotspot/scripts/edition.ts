import { MINUTE } from '@/routeros/values/duration';
import { CLOCK_NOTE } from '../clock/note';
import { CLOCK_WAIT } from '../clock/reading';
import { VOUCHER_NOTE } from '../comment/stamp';

/** The few literals in which the scripts that the self-test runs differ from those that are installed. */
export interface Edition {
  /** Marks the plans that the monitor looks after, and the scripts' own rows in `/system script`. */
  tag: string;
  /** Marks the rows of plans without a validity, which the monitor leaves alone. */
  countingTag: string;
  salesComment: string;
  /** The row in which the monitor remembers the clock. */
  clockNote: string;
  /** How the text after a stamp starts, for the monitor to end that user on any profile. */
  voucherNote: string;
  /** Seconds after a boot from which the clock is believed although nothing has confirmed it. */
  clockWait: number;
  /** Seconds after a boot within which the monitor makes its first run. */
  firstRunBy: number;
}

export const LIVE: Edition = {
  tag: 'hotspot-monitor:',
  countingTag: 'hotspot-sale:',
  salesComment: 'mikhmon',
  clockNote: CLOCK_NOTE,
  voucherNote: VOUCHER_NOTE,
  clockWait: CLOCK_WAIT,
  firstRunBy: 5 * MINUTE,
};

/** Touches no real plan or voucher, and writes nothing that could be counted as a sale. */
export const REHEARSAL: Edition = {
  tag: 'hotspot-test:',
  countingTag: 'hotspot-test-sale:',
  salesComment: 'hotspot-test',
  clockNote: 'hotspot-test-clock',
  voucherNote: 'hotspot-test',
  clockWait: 0,
  firstRunBy: 0,
};

/** A self-test that was cut off leaves its plan behind, until the next one deletes it. */
export const isRehearsalPlan = ({ onLogin }: { onLogin: string }): boolean => onLogin.includes(REHEARSAL.tag);
