import { choose, fill, press } from '@test/support/journeys';
import { openFromMore, pressFirst } from './steps';

/** A seller's week, in the demo. */
export async function sellers({ page, stop }) {
  await press(page, 'Try the demo router');
  await openFromMore(page, 'Sellers');
  await stop('sellers', 'Owed to you');
  await press(page, 'Add seller');
  await fill(page, { Name: 'Market' });
  await stop('seller-add', 'You already have this seller.');
  await press(page, 'Close');
  await pressFirst(page, /^counter/);
  await stop('seller-no-account', /^Left$/);
  await press(page, 'More actions');
  await press(page, 'Merge');
  await choose(page, 'Name to keep', 'market');
  await stop('seller-merge', /two spellings/);
  await press(page, 'Close');
  await press(page, 'Back');

  await pressFirst(page, /^kiosk/);
  await stop('seller', 'Commission kept');
  await press(page, 'Restock');
  await fill(page, { '1-Day': 20, '1-Week': 5 });
  await stop('seller-restock', 'Due when all are sold');
  await press(page, 'Create');
  await stop('seller-restocked', '25 ok');
  await press(page, 'Hand-over slip');
  await stop('seller-slip', 'Send as text');
  await press(page, 'Back');
  await press(page, 'Print');
  await stop('seller-cards', /^25 vouchers/);
  await press(page, 'Back');
  await press(page, 'Close');

  await press(page, 'Settle');
  await fill(page, { '1-Day · No. 1-20': 12, 'Amount paid': 50000 });
  await stop('seller-settle', 'After this payment');
  await press(page, 'Save');
  await stop('seller-statement', 'Send as text');
  await press(page, 'Back');
  await press(page, 'Return cards');
  await fill(page, { 'Codes or numbers': '15-22, 99' });
  await stop('seller-return', /^Compare a code/);
  await press(page, 'Void');
  await press(page, 'Done');
  await press(page, 'Take payment');
  await fill(page, { 'Amount paid': 20000 });
  await stop('seller-payment', 'Amount paid');
  await press(page, 'Save');
  await press(page, 'Done');
  await pressFirst(page, /^1-Day · No\. 1-20/);
  await stop('batch-counted', /^The seller's last count/);
}
