import { draft, heldBy } from '@test/support/books';
import { targetOn } from '@test/support/evidence';
import { counters } from '@/storage/tables/counter';
import { undoDraft } from '../books/drafts';
import { deskOf, recordEntries } from '../books/outbox';
import { closeTill } from '../figures/till';
import { leaveWithPin, putOnDuty, startCounterMode } from './counter-mode';
import { tillReport } from './till-report';

const PIN = '40719253';
afterEach(() => jest.restoreAllMocks());

async function atCounter() {
  const place = await targetOn();
  await startCounterMode(place, 'Sari', PIN);
  return place;
}

test('the PIN is kept salted and hashed, out of backups, and serves the next time too', async () => {
  const [place, other] = [await atCounter(), await atCounter()];
  const [stored] = place.storage.list(counters);
  expect([JSON.stringify(stored).includes(PIN), counters.inBackups]).toEqual([false, false]);
  expect(stored.pin.hash).not.toBe(other.storage.list(counters)[0].pin.hash);
  expect([await leaveWithPin(place, PIN), deskOf(place).person]).toEqual(['left', '']);
  await startCounterMode(place, 'Budi');
  expect([await leaveWithPin(place, ''), await leaveWithPin(place, PIN)]).toEqual(['wrong', 'left']);
});

test('after five wrong PINs each try waits longer, whatever the date is set to', async () => {
  const place = await atCounter();
  let steady = 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => steady);
  for (let tries = 0; tries < 5; tries++) expect(await leaveWithPin(place, '0000')).toBe('wrong');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_400_000);
  for (const wait of [30, 60, 120, 240, 480, 900, 900]) {
    expect(await leaveWithPin(place, PIN)).toEqual({ wait });
    steady += wait * 1000;
    expect(await leaveWithPin(place, '0000')).toBe('wrong');
  }
  steady += 900_000;
  expect(await leaveWithPin(place, PIN)).toBe('left');
});

test('a till names who took its money, and keeps its report after it is closed', async () => {
  const place = await atCounter();
  await recordEntries(place, [draft('counter', { at: 1 }), draft('counter', { id: 'slip', at: 2 })]);
  await putOnDuty(place, 'Budi');
  const { books } = await heldBy(place);
  const later = [
    draft('member', { tender: 'transfer' }),
    draft('settlement'),
    draft('counter', { tender: 'free' }),
  ];
  await recordEntries(place, [...later, undoDraft(books, books.get('slip'))]);
  const closing = await closeTill(place, (await heldBy(place)).books, { counted: 5500, float: 2000 });
  expect(closing).toMatchObject({ expected: 6000, by: 'Budi' });
  expect(tillReport(books, closing)).toMatchObject({
    people: ['Sari', 'Budi'],
    undone: { count: 1, amount: 5000 },
    byTender: { cash: { count: 2, amount: 6000 }, transfer: { amount: 90_000 }, free: { count: 1 } },
  });
  expect(tillReport((await heldBy(place)).books, deskOf(place))).toMatchObject({
    expected: 2000,
    people: [],
  });
});
