import { useTranslation } from 'react-i18next';
import { connectionFailure } from '@/connection/health';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { confirmedCodes } from '@/hotspot/batches/batch';
import { batchCard, type ReadableCard } from '@/hotspot/printing/card';
import { madeCardsOnDevice, readMadeCards } from '@/hotspot/stock/made-cards';
import type { Batch } from '@/storage/tables/batches';
import { ExplainedError } from '@/ui/feedback/error-text';
import { useConfirm } from '@/ui/overlays/confirm';

interface MadeCards {
  /** The confirmed ones, less those that the last look at the router found to be stock no longer. */
  cards: ReadableCard[];
  /** Looks again, for a print or a share. Undefined when the operator would rather wait for the router. */
  readAfresh: () => Promise<ReadableCard[] | undefined>;
}

/** `lookAtOnce` is for a run whose first cards may have been out for a while. */
export function useMadeCards(made: readonly Batch[], lookAtOnce = false): MadeCards {
  const { t } = useTranslation(['vouchers', 'batches']);
  const target = useRouterTarget();
  const confirm = useConfirm();
  const confirmed = made.flatMap((batch) => confirmedCodes(batch).map((code) => batchCard(batch, code)));
  const query = useRouterQuery({
    key: ['made-cards', made.map(({ id }) => id), confirmed.length],
    read: (run) => readMadeCards({ ...target, run }, made),
    enabled: lookAtOnce,
  });

  async function readAfresh(): Promise<ReadableCard[] | undefined> {
    const { data = [], error } = await query.refetch();
    if (error && !connectionFailure(error)) throw error;
    if (error && !(await confirm(t('summary.unchecked', { returnObjects: true })))) return undefined;
    const cards = error ? await madeCardsOnDevice(target, made) : data;
    if (cards.length === 0) throw new ExplainedError(t('batches:noneLeft'));
    return cards;
  }
  return { cards: query.data ?? confirmed, readAfresh };
}
