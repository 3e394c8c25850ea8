import type { Run } from '../command';
import { failedWith } from '../failure';
import { identified, ifAvailable } from './menu';

/** The rows of a test, known by the values of one field. */
export interface Throwaway {
  menu: string;
  field: string;
  values: readonly string[];
}

/** In order. Where a menu is missing, or a row already gone, there is nothing to remove. */
export async function removeThrowaways(run: Run, throwaways: readonly Throwaway[]): Promise<void> {
  for (const { menu, field, values } of throwaways) {
    const listing = run({ menu, verb: 'print', where: { [field]: values }, fields: ['.id'] }, { long: true });
    for (const row of identified((await ifAvailable(listing)) ?? [])) {
      await run({ menu, verb: 'remove', ids: [row['.id']] }).catch((error: unknown) => {
        if (!failedWith(error, 'not-found')) throw error;
      });
    }
  }
}
