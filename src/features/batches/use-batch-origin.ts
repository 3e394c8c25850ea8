import { useTranslation } from 'react-i18next';
import type { BatchStock } from '@/hotspot/stock/stock';
import { useBatchWords } from '../batch-runs/use-batch-words';

/** Writes when a batch was made, for which seller, and where if not here. */
export function useBatchOrigin(): (batch: BatchStock) => string {
  const { t } = useTranslation('batches');
  const words = useBatchWords();
  return ({ key, ours, terms }) => {
    const maker = ours ? [] : [t(key.startsWith('vc:') ? 'maker.elsewhere' : 'maker.mikhmon')];
    return [words.numbers(terms), ...words.facts(key), ...maker].filter(Boolean).join(' · ');
  };
}
