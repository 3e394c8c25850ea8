import { memberOf } from '@/hotspot/members/member';
import { readDate } from '@/routeros/values/wall-time';
import { paymentSlip, reminderText } from './customer-words';

const SITE = { hotspotName: 'Harbour', currency: '', loginAddress: '' };
const member = memberOf('pppoe', {
  name: 'budi',
  profile: 'Home',
  comment: 'member:2027-01-31 {"name":"Budi"}',
});

test("a reminder is in the shop's language, not the app's", async () => {
  const text = await reminderText({ ...SITE, language: 'id' }, member, 150_000_000, readDate('2027-01-29'));
  expect(text).toBe(
    'Halo Budi, pembayaran internet Anda jatuh tempo pada 31 Jan 2027.\nBiaya sebulan 150.000.\nTerima kasih!\nHarbour',
  );
});

test("a receipt has the words and the direction of the shop's language", async () => {
  const payment = { plan: 'Home', at: 0, until: 0, amount: 1000, tender: 'cash', by: '' };
  expect(await paymentSlip({ ...SITE, language: 'ar' }, member, payment)).toMatchObject({
    name: 'إيصال',
    rightToLeft: true,
  });
});
