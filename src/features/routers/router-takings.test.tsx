import { put } from '@/storage/table';
import { counters } from '@/storage/tables/counter';
import { dayNotes } from '@/storage/tables/day-notes';
import { clockOffsets } from '@/storage/tables/sales';
import { launchApp, press, saveRouterFor, screen, see, seeNo, simulate, storedData } from '@test/support/app';
import { addEntry, entry } from '@test/support/books';
import { addRecords, wall } from '@test/support/sales';

async function shop(name, via, currency, price) {
  const simulator = await simulate({ site: 'empty', now: '2026-03-20 12:00:00', tls: via === 'https' });
  addRecords(simulator.router, 2, { date: '2026-03-20', time: '08:00:00', price });
  addRecords(simulator.router, 1, { date: '2026-03-19', price: '999' });
  addEntry(simulator.router, entry('shop', { currency, hotspotName: '', loginAddress: '' }));
  return { ...simulator, routerId: await saveRouterFor(simulator, { name, via }) };
}

test('the list reads encrypted routers, and shows a clear-text one once it has been opened', async () => {
  await shop('Harbour', 'https', 'USD', '5');
  await shop('Market', 'https', 'EUR', '7');
  const roof = await shop('Roof', 'http', 'USD', '20');
  await launchApp();
  await see('2 of 3 read today');
  for (const text of ['$10', '€14', '$10 · €14']) await see(text);
  expect(roof.router.journal.rowsPrinted).toBe(0);

  await press(/^Roof/);
  await see('$40');
  await press('Routers');
  await see('3 of 3 read today');
  await see('$50 · €14');
});

test("yesterday's figure goes under its date with its age", async () => {
  const { routerId } = await shop('Roof', 'http', 'USD', '20');
  await shop('Market', 'http', 'USD', '7');
  const day = wall('2026-03-19');
  const seconds = wall('2026-03-20 12:00:00') - Math.floor(Date.now() / 1000);
  await (
    await storedData()
  ).save([
    put(clockOffsets, { routerId }, { seconds }),
    put(dayNotes, { routerId }, { day, readAt: Date.now() - 86_400_000, takings: [['a', day, 999_000]] }),
  ]);
  await launchApp();
  await see('Mar 19');
  await see(/^as of /);
  await see('0 of 2 read today');
  expect(screen.getAllByText('999')).toHaveLength(1);
  await seeNo('Today');
});

test('counter mode shows no takings, and asks for none', async () => {
  const { router, routerId } = await shop('Harbour', 'https', 'USD', '5');
  const counter = { routerId, on: true, pin: { salt: '', hash: '' }, wrongPins: 0 };
  await (await storedData()).save([put(counters, { routerId }, counter)]);
  await launchApp();
  await see('Counter mode');
  expect(screen.queryByText(/\$10|Harbour/)).toBeNull();
  expect(router.journal.requests).toEqual([]);
});
