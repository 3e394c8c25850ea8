import { CLOCK_WAIT } from '../clock/reading';

/** The few literals in which the scripts that the self-test runs differ from those that are installed. */
export interface Edition {
  /** Marks the plans that the monitor looks after, and the scripts' own rows in `/system script`. */
  tag: string;
  /** Marks the rows of plans without a validity, which the monitor leaves alone. */
  countingTag: string;
  salesComment: string;
  /** Seconds after a boot from which the clock is believed although nothing has confirmed it. */
  clockWait: number;
}

export const LIVE: Edition = {
  tag: 'hotspot-monitor:',
  countingTag: 'hotspot-sale:',
  salesComment: 'mikhmon',
  clockWait: CLOCK_WAIT,
};

/** Touches no real plan, and writes nothing that could be counted as a sale. */
export const REHEARSAL: Edition = {
  tag: 'hotspot-test:',
  countingTag: 'hotspot-test-sale:',
  salesComment: 'hotspot-test',
  clockWait: 0,
};
