import { userDetails, type UserDetail } from '@/routeros/menus/users';
import type { Batch } from '@/storage/tables/batches';
import { confirmedCodes } from '../batches/batch';
import { lastCount } from '../books/cards';
import { batchComment } from '../comment/origin';
import { batchCard, type ReadableCard } from '../printing/card';
import type { RouterTarget } from '../router-target';
import { issuedCodeWasUsed, wasVoidedInBooks } from '../voucher/departed';
import { openDeviceRecords, readEvidence } from '../voucher/evidence';
import { ownTermsOf } from '../voucher/own-terms';
import { standingOf } from '../voucher/standing';
import { voucherStatus } from '../voucher/status';

/** The cards of these batches that are still stock on the router, in the order that they were made. */
export async function readMadeCards(target: RouterTarget, made: readonly Batch[]): Promise<ReadableCard[]> {
  // Any other comment is no longer stock.
  const comment = made.map(({ id }) => batchComment(id));
  const found = await userDetails.list(target.run, { comment }, { long: true });
  const evidence = await readEvidence(target);
  const isStock = (user: UserDetail): boolean =>
    standingOf(user, voucherStatus(user, evidence), evidence) === 'unused';
  const stock = new Map(found.filter(isStock).map((user) => [user.name, user]));
  return made.flatMap((batch) =>
    confirmedCodes(batch).flatMap((code) => {
      const user = stock.get(code.name);
      return user ? [batchCard(batch, code, user, ownTermsOf(user, evidence))] : [];
    }),
  );
}

/** For when the router does not answer: those that this device does not know to have been used or voided. */
export async function madeCardsOnDevice(
  target: RouterTarget,
  made: readonly Batch[],
): Promise<ReadableCard[]> {
  const records = await openDeviceRecords(target);
  const uncounted = made.filter(({ id }) => !lastCount(records.books, batchComment(id))?.unused);
  return uncounted.flatMap((batch) =>
    confirmedCodes(batch)
      .filter(({ name, handedOverAt }) => handedOverAt === undefined && !issuedCodeWasUsed(name, records))
      .filter(({ name }) => !wasVoidedInBooks(name, records))
      .map((code) => batchCard(batch, code)),
  );
}
