import type { Run } from '../command';
import { ifAvailable } from './menu';

/** Each is undefined on a board without that sensor. */
export interface Health {
  celsius: number | undefined;
  volts: number | undefined;
}

/** Undefined where the router will not tell. */
export async function readHealth(run: Run): Promise<Health | undefined> {
  const rows = await ifAvailable(run({ menu: '/system/health', verb: 'print' }));
  if (!rows) return undefined;
  // RouterOS 7 has a row for each sensor, and RouterOS 6 one row with a field for each.
  const sensors = rows.flatMap((row) => (row.name ? [[row.name, row.value] as const] : Object.entries(row)));
  const readings = sensors.filter(([, value = '']) => /^-?\d+(\.\d+)?$/.test(value));
  const reading = (quantity: string): number | undefined => {
    const found =
      readings.find(([name]) => name === quantity) ?? readings.find(([name]) => name.includes(quantity));
    return found && Number(found[1]);
  };
  return { celsius: reading('temperature'), volts: reading('voltage') };
}
