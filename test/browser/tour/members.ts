import { SECRETS } from '@simulator/core/paths';
import { choose, fill, openTab, press, setSwitch } from '@test/support/journeys';
import { BUSY_SITE, chooseFile, openFromMore, pressFirst } from './steps';

const FILE =
  'Name,Login,Password,Plan,Due date\nBakery,bakery2,x,Home,03/04/2027\nKiosk,kiosk,x,Gold,2027-03-01';

async function fromMenu(page, item) {
  await press(page, 'More actions');
  await press(page, item);
}

/** A shop's first members, and then the demo's, who have a past. */
export async function members({ page, openSite, stop }) {
  const { router } = await openSite(BUSY_SITE);
  router.add(SECRETS, { name: 'bakery', profile: 'Home', comment: 'Bakery | EXP: 2027-02-01' });
  router.add(SECRETS, { name: 'school', profile: 'Home', comment: 'Primary school' });
  await openFromMore(page, 'Members');
  await stop('members-empty', 'No members yet');
  await press(page, 'Add existing logins');
  await page.getByText('Primary school').waitFor();
  await press(page, 'Select all');
  await stop('members-adopt', 'Preview (2)');
  await press(page, 'Preview (2)');
  await setSwitch(page, /^Use the dates/, true);
  await stop('members-adopt-preview', 'Due date of the others');
  await press(page, 'Make members (2)');
  await press(page, 'Done');
  await fromMenu(page, 'Import members');
  await chooseFile(page, 'Choose a file', 'members.csv', FILE);
  await stop('members-import-question', /^Which date/);
  await press(page, 'Apr 3, 2027');
  await stop('members-import', /has no plan/);
  await press(page, 'Back');
  await press(page, 'Add');
  await fill(page, { Name: 'Blue house', Login: 'blue-house' });
  await choose(page, 'Plan', 'Home');
  await stop('member-form', 'New member');

  await page.goto(new URL('/router/demo/dashboard', page.url()).href);
  await openTab(page, 'More');
  await press(page, 'Members');
  await stop('members', /^Rp/);
  await fromMenu(page, 'Late payments');
  await stop('members-rules', 'Days of grace');
  await press(page, 'Cancel');
  await fromMenu(page, 'PPPoE plans');
  await stop('members-plans', 'Home Plus');
  await pressFirst(page, /^Home Plus/);
  await stop('members-plan', 'Address pool');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await pressFirst(page, /^Net menders/);
  await stop('member-offline', 'Why it dropped');
  await press(page, 'Back');
  await pressFirst(page, /^Blue house/);
  await stop('member', 'Uptime');
  await press(page, 'Paid');
  await stop('member-pay', 'Take the payment');
  await press(page, 'Take the payment');
  await stop('member-receipt', 'Undo this payment');
  await press(page, 'Print or send');
  await stop('member-slip', 'Send as text');
}
