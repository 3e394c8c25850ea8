import type { Batch } from '@/storage/tables/batches';
import { guessableOdds, type CodeShape } from '../batches/codes';
import type { BatchOrder } from '../batches/create-batches';
import type { Offer } from '../counter/offers';
import { limitsOf } from '../voucher/limits';

const USUAL_SHAPE: CodeShape = { prefix: '', length: 6, characters: 'mixed' };

/** Like the shop's latest cards, and longer where so many would be easy to guess. */
function shapeFor(made: readonly Batch[], count: number): CodeShape {
  const [latest] = made.filter(({ counterSale }) => !counterSale).sort((a, b) => b.createdAt - a.createdAt);
  const shape = { ...(latest?.shape ?? USUAL_SHAPE) };
  while (guessableOdds(shape, count) !== undefined) shape.length++;
  return shape;
}

/** A batch for each plan that is wanted, with the limits that the plan is sold with. */
export function restockOrders(
  seller: string,
  wanted: readonly { offer: Offer; count: number }[],
  shop: { made: readonly Batch[]; noPassword: boolean },
): BatchOrder[] {
  const shape = shapeFor(
    shop.made,
    wanted.reduce((sum, { count }) => sum + count, 0),
  );
  return wanted
    .filter(({ count }) => count > 0)
    .map(({ offer: { name, terms, server }, count }) => ({
      ...{ profile: name, ...limitsOf(terms), server, seller, shape, count },
      batchCount: 1,
      password: shop.noPassword ? 'none' : 'code',
    }));
}
