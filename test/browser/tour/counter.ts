import { fill, press } from '@test/support/journeys';
import { BUSY_SITE, openFromMore, pressFirst } from './steps';

/** A cashier's shift, from the owner's PIN to the till's slip. */
export async function counter({ page, openSite, stop }) {
  await openSite(BUSY_SITE);
  await openFromMore(page, 'Profiles');
  await press(page, 'Add');
  await fill(page, { 'Selling price': '5000' });
  await page.getByRole('button', { name: 'Currency' }).scrollIntoViewIfNeeded();
  await stop('first-price', /^Prices look like/);
  await fill(page, { 'Selling price': '' });
  await press(page, 'Back');
  await page.getByRole('heading', { name: 'Profiles' }).waitFor();
  await press(page, 'Back');
  await openFromMore(page, 'Counter mode');
  await fill(page, { 'On duty': 'Sari', "Owner's PIN": '2580', 'Repeat the PIN': '2580' });
  await stop('counter-start', 'It guards the app, not the router');
  await press(page, 'Start counter mode');
  await stop('counter-home', 'Leave counter mode');

  await press(page, 'Sell');
  await press(page, 'Transfer');
  await stop('counter-sell', '1-Day');
  for (const plan of [/^Sell 1-Week/, /^Sell 1-Day/]) {
    await pressFirst(page, plan);
    await press(page, 'Sell another');
  }
  await pressFirst(page, /^Sell 1-Week/);
  await stop('counter-ticket', 'Undo this sale');
  await press(page, 'Undo this sale');
  await stop('ticket-undo', /comes off the takings/);
  await press(page, 'Undo the sale');
  await stop('ticket-undone', 'This sale was undone');
  await press(page, 'Sell another');
  await press(page, 'Back');

  await press(page, 'Till');
  await stop('till', 'Undone (1)');
  await press(page, 'Close the till');
  await fill(page, { 'Counted cash': '4000', 'Left in the drawer': '2000' });
  await stop('till-count', /short$/);
  await press(page, 'Close and show the slip');
  await stop('till-slip', 'Send as text');
  await press(page, 'Back');
  await stop('till-closed', 'Earlier closings');
  await press(page, 'Back');

  await press(page, 'Leave counter mode');
  await fill(page, { "Owner's PIN": '0000' });
  await press(page, 'Unlock');
  await stop('counter-leave', 'That is not the PIN.');
  await press(page, 'I forgot the PIN');
  await stop('counter-forgot', /The router checks it/);
  await page.goto(new URL('/', page.url()).href);
  await stop('counter-gate', 'Open the counter');
}
