import { t } from 'i18next';
import { countPhoneOnlySales } from '@/hotspot/sales/phone-only';
import type { Storage } from '@/storage/storage';
import type { SavedRouter } from '@/storage/tables/routers';

/** Adds to a confirmation's text when these routers have sales that exist nowhere else. */
export function withSalesWarning(text: string, storage: Storage, doomed: readonly SavedRouter[]): string {
  const count = doomed.reduce((sum, { id }) => sum + countPhoneOnlySales(storage, id), 0);
  return count > 0 ? `${text}\n\n${t('routers:phoneOnlySales', { count })}` : text;
}
