import { setDeviceLanguages } from '@test/device/expo-localization';
import { fill, openRouter, press, see, seeNo } from '@test/support/app';
import { addEntry, entry } from '@test/support/books';
import { addRecord } from '@test/support/sales';

const ODD_PLAN = '50% a%20b&c=#';

// A Friday.
const openSales = () =>
  openRouter('sales', {
    site: 'empty',
    now: '2026-03-20 12:00:00',
    prepare({ router }) {
      addRecord(router, { date: '2026-02-10', user: 'early', price: '4000' });
      addRecord(router, { date: '2026-02-25', user: 'late', price: '90000' });
      addRecord(router, { date: '2026-03-15', user: 'sunday', price: '1000', profile: ODD_PLAN });
      addRecord(router, { date: '2026-03-16', user: 'monday', price: '2000', comment: '' });
      addEntry(
        router,
        entry('counter', { at: '2026-03-19 09:30:00', amount: 3_000_000, tender: 'transfer' }),
      );
    },
  });

test('a total opens to its single sales, which can be searched', async () => {
  await openSales();
  await press(/3 sales\W*$/);
  await see('3 sales · 6,000');
  await fill({ Search: 'MON' });
  await see('1 sale · 2,000');
  await fill({ Search: 'nobody' });
  await press('Clear the filter');
  await see('sunday');
  for (const [line, total] of [
    [/^50% a%20b/, '1 sale · 1,000'],
    [/^No seller/, '2 sales · 5,000'],
    [/^Transfer/, '1 sale · 3,000'],
    [/^2:00\sPM/, '2 sales · 3,000'],
    [/Up 50% from 4,000/, '1 sale · 4,000'],
  ]) {
    await press('Back');
    await press(line);
    await see(total);
  }
});

test.each([
  ['en-US', 'Mar 15, 2026 – Mar 21, 2026', '6,000'],
  ['en-GB', '16 Mar 2026 – 22 Mar 2026', '5,000'],
])('in %s this week is %s', async (language, days, total) => {
  setDeviceLanguages(language);
  await openSales();
  await press('This week');
  await see(days);
  await see(total);
});

test('two taps in the calendar choose a range, in either order and across months', async () => {
  await openSales();
  await see('By plan');
  await press('Other dates');
  await press('Mar 15, 2026');
  await press('Previous month');
  await press('Feb 25, 2026');
  await press('Show');
  await see('Feb 25, 2026 – Mar 15, 2026');
  await see('91,000');

  await press('Other dates');
  await press('Mar 16, 2026');
  await press('Show');
  await see('Up 100% from 1,000');
  await seeNo('By day');
});
