import { SCRIPTS } from '../../core/paths';
import type { Router } from '../../core/router';
import { DAY, isoDate } from '../../core/time';
import { batchComment } from '../foreign-plans';
import { addSale, RECORD_WRITERS } from '../foreign-sales';
import { NOTES, PLANS, type MikhmonSize, type MikhmonTruth } from './shape';

export function addRecords(router: Router, size: MikhmonSize, nextCode: () => string): MikhmonTruth['sales'] {
  const { random, wall } = router.machine;
  const unreadable = Math.min(size.unreadableRecords, size.records);
  const count = size.records - unreadable;
  const sales: MikhmonTruth['sales'] = { count, total: 0, unreadable, byDay: {}, byMonth: {}, byProfile: {} };
  const span =
    size.salesSpan === 'year' ? 365 * DAY : (Number(isoDate(wall).slice(8)) - 1) * DAY + (wall % DAY);
  for (let index = 1; index <= count; index++) {
    const at = wall - span + Math.floor((span * index) / count);
    const plan = random.pick(PLANS);
    const writer = RECORD_WRITERS[index % 50 ? index % 4 : 4] ?? 'stock';
    const fortnight = Math.floor(at / (14 * DAY));
    const note = random.between(0, NOTES.length - 1);
    const batch = batchComment(
      fortnight * 16 + note * 4 + PLANS.indexOf(plan),
      fortnight * 14 * DAY,
      NOTES[note] ?? '',
    );
    addSale(router, { at, user: nextCode(), plan, batch, mac: random.mac() }, writer);
    sales.total += plan.price;
    const day = isoDate(at);
    const tallies = [
      [sales.byDay, day],
      [sales.byMonth, day.slice(0, 7)],
      [sales.byProfile, writer === 'ancient' ? '' : plan.name],
    ] as const;
    for (const [tally, key] of tallies) {
      const line = (tally[key] ??= { count: 0, total: 0 });
      line.count++;
      line.total += plan.price;
    }
  }
  for (let index = 0; index < unreadable; index++) {
    const name = `jan/02/mar/ -|-14:05:19-|-${nextCode()}-|-4000-|-10.5.50.23-|-${random.mac()}-|-1d-|-Day-1-|-`;
    router.add(SCRIPTS, { name, source: 'jan/02/mar/ ', owner: 'janmar/', comment: 'mikhmon' });
  }
  return sales;
}
