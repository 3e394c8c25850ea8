import { SCRIPTS } from '../core/paths';
import type { Router } from '../core/router';
import { isoDate, timeOfDay } from '../core/time';
import { dateIn, type Plan } from './foreign-plans';

export const RECORD_WRITERS = ['stock', 'stock-iso', 'fork', 'hook', 'ancient'] as const;

export interface Sale {
  at: number;
  user: string;
  plan: Plan;
  batch: string;
  mac: string;
}

/** `ancient` records, from before Mikhmon 3.4, name no profile or batch. */
export function addSale(
  router: Router,
  { at, user, plan, batch, mac }: Sale,
  writer: (typeof RECORD_WRITERS)[number],
): void {
  const [year, month, day] = isoDate(at).split('-');
  const date = dateIn(writer === 'stock' || writer === 'ancient' ? 'named' : 'iso', at);
  const namedMonth = `${date.slice(0, 3)}${year}`;
  const owners = {
    stock: namedMonth,
    ancient: namedMonth,
    'stock-iso': `202-${day}`,
    fork: `${month}${year}`,
    hook: '*sys',
  };
  const address = `10.5.50.${router.machine.random.between(2, 250)}`;
  const fields = [date, timeOfDay(at), user, plan.price, address, mac, plan.validity, plan.name, batch];
  const name = fields.slice(0, writer === 'ancient' ? 7 : 9).join('-|-');
  router.add(SCRIPTS, { name, source: date, owner: owners[writer], comment: 'mikhmon' });
}
