import { type } from 'arktype';
import type { Run } from '../command';
import { malformedReply } from '../failure';
import { readCount, readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export interface NetworkInterface {
  name: string;
  comment: string;
  running: boolean;
  /** Disabled, or made for one dial-in client and gone when that client leaves. */
  hidden: boolean;
}

export const interfaces = defineMenu(
  '/interface',
  type({
    'name?': 'string',
    'comment?': 'string',
    'running?': 'string',
    'disabled?': 'string',
    'dynamic?': 'string',
  }),
  (row): NetworkInterface => ({
    name: row.name ?? '',
    comment: row.comment ?? '',
    running: readFlag(row.running ?? 'true'),
    hidden: readFlag(row.disabled) || readFlag(row.dynamic),
  }),
  ({ name, hidden }) => name !== '' && !hidden,
);

/** Bits per second, seen from the router's side of the interface. */
export interface Rates {
  receive: number;
  transmit: number;
}

export async function readRates(run: Run, name: string): Promise<Rates> {
  // Without `once` the router streams for a minute, and holds up every other request of this account.
  const rows = await run({
    menu: interfaces.path,
    verb: 'monitor-traffic',
    args: { interface: name, once: '' },
  });
  const row = rows.find((each) => each.name === name) ?? rows[0];
  if (row?.['rx-bits-per-second'] === undefined) throw malformedReply();
  return { receive: readCount(row['rx-bits-per-second']), transmit: readCount(row['tx-bits-per-second']) };
}
