import { userDetails } from '@/routeros/menus/users';
import type { Batch, BatchCode } from '@/storage/tables/batches';
import { newUserOf } from '../batches/batch';
import { verdictOf, type Verdict } from '../check/verdict';
import { batchCard, type ReadableCard } from '../printing/card';
import type { RouterTarget } from '../router-target';
import { isOwnUser } from '../users/new-user';
import { departureOf, type Departure } from '../voucher/departed';
import { readListEvidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';

export type TicketState =
  | { kind: 'unused' | 'in-use'; card: ReadableCard }
  /** It lets nobody in, so its ticket must not look valid. */
  | { kind: 'dead'; why: Verdict | Departure; userId?: string };

/** Where the voucher of a counter sale stands now. */
export async function readTicketState(
  target: RouterTarget,
  counterSale: Batch,
  code: BatchCode,
): Promise<TicketState> {
  const named = await userDetails.list(target.run, { name: code.name });
  const evidence = await readListEvidence(target);
  // Mikhmon's stamp, another plan or an edit can leave a lone user of this name with no other sign of being ours.
  const user =
    named.length > 1 ? named.find((each) => isOwnUser(newUserOf(counterSale, code), each)) : named[0];
  if (!user) return { kind: 'dead', why: departureOf(code.name, evidence, evidence.now ?? 0) };
  const { stage } = voucherStatus(user, evidence);
  if (stage !== 'finished' && !user.disabled)
    return { kind: stage, card: batchCard(counterSale, code, user) };
  const sessions = [...(evidence.sessionsByUser.get(user.name) ?? [])];
  return { kind: 'dead', why: verdictOf({ user, sessions, now: evidence.now }, evidence), userId: user.id };
}
