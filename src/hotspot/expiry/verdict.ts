import type { ExpiryCheck } from './check';

/** `unproven` found nothing wrong, but has not seen a real login stamped on each of our plans. */
type Verdict = 'working' | 'unproven' | 'update' | 'clock' | 'broken' | 'uncounted' | 'unused' | 'newer';

export function expiryVerdict(check: ExpiryCheck): Verdict {
  const verdict = verdictOnExpiry(check);
  const losesSales = check.pricedPlans.some(
    ({ counting }) => counting === 'failing' || counting === 'edited',
  );
  return losesSales && verdict !== 'broken' ? 'uncounted' : verdict;
}

function verdictOnExpiry(check: ExpiryCheck): Verdict {
  const { clock, plans, overdue, unstamped, damaged, misdated } = check;
  if (overdue.length + unstamped.length + damaged.length + misdated.length > 0) return 'broken';
  if (plans.length === 0) return 'unused';
  if (plans.some(({ fault }) => fault === 'newer-scripts')) return 'newer';
  const failing = plans.some(({ fault, confirmation }) => fault || confirmation === 'failing');
  if (failing || check.monitorBlock === 'scheduler-blocked' || clock?.doubt === 'unset') return 'broken';
  if (clock?.doubt) return 'clock';
  if (plans.some(({ canUpdate }) => canUpdate)) return 'update';
  return !clock || plans.some(({ confirmation }) => confirmation === 'unconfirmed') ? 'unproven' : 'working';
}
