import { SECRETS } from '@simulator/core/paths';
import { cutAfter } from '@test/support/backup-sites';
import { entryRows, heldBy, newDevice, readFigures } from '@test/support/books';
import {
  dueOf,
  dueOnRouter,
  getsOnline,
  MEMBER_ROUTERS,
  memberSite,
  newcomer,
  pay,
  PRICE,
  shownMember,
} from '@test/support/members';
import { RouterError } from '@/routeros/failure';
import { readDate } from '@/routeros/values/wall-time';
import { Storage } from '@/storage/storage';
import { unfinishedPayments } from '@/storage/tables/unfinished-payments';
import { deskOf } from '../books/outbox';
import { tillState } from '../figures/till';
import { lookAtDisk, sendEntries } from '../sales/send';
import { copySales } from '../sales/sync';
import { editMember } from './change-member';
import { finishPayments, undoPayment } from './payments';
import { dueOn } from './period';
import { monthSoFar, readMembers, readOffer } from './roster';
import { DEFAULT_RULES, keepWatch } from './suspension/watch';

const payNow = async (target, options) => pay(target, await shownMember(target), options);
const takings = async (site) => (await readFigures(await newDevice(site))).total;

describe.each(MEMBER_ROUTERS)('on RouterOS $version', (options) => {
  describe.each(['hotspot', 'pppoe'])('%s', (kind) => {
    test('months are calendar months, each payment counts at once, and undoing goes back the same way', async () => {
      const site = await memberSite(options, newcomer(kind));
      const { router, target } = site;
      const payments = [];
      for (const [months, due] of [
        [1, '2027-02-28'],
        [1, '2027-03-31'],
        [11, '2028-02-29'],
      ]) {
        payments.push((await payNow(target, { months })).payment);
        expect(dueOnRouter(router, kind)).toBe(due);
      }
      expect(tillState((await heldBy(target)).books, deskOf(target)).expected).toBe(13 * PRICE);
      expect(await takings(site)).toEqual({ count: 3, amount: 13 * PRICE });

      for (const due of ['2027-03-31', '2027-02-28']) {
        await undoPayment(target, await shownMember(target), payments.pop());
        expect(dueOnRouter(router, kind)).toBe(due);
      }
      expect(await payNow(target, { amount: 5000 })).toMatchObject({ kind: 'recorded' });
      expect([dueOnRouter(router, kind), await takings(site)]).toEqual([
        '2027-03-31',
        { count: 2, amount: PRICE + 5000 },
      ]);
    });

    test.each([
      ['2027-01-04', '2027-02-04'],
      ['2027-01-03', '2027-02-07'],
    ])('with three days of grace, someone due on %s pays until %s and is online', async (due, until) => {
      const { router, target, run } = await memberSite(options, newcomer(kind, due));
      await keepWatch(run, [kind], { ...DEFAULT_RULES, graceDays: 3, latePlan: 'Unpaid' });
      router.clock.advance('1m');
      expect(getsOnline(router, kind)).toBe(due === '2027-01-04');
      await payNow(target);
      expect([dueOnRouter(router, kind), getsOnline(router, kind)]).toEqual([until, true]);
    });

    test('whichever reply is lost, and with the app restarted, the money and the date end up together', async () => {
      for (let last = 1, wasCut = true; wasCut; last++) {
        const site = await memberSite(options, newcomer(kind, '2027-01-01'));
        const { router, target } = site;
        await keepWatch(site.run, [kind], { ...DEFAULT_RULES, latePlan: 'Unpaid' });
        router.clock.advance('1m');
        getsOnline(router, kind);
        let sent = 0;
        const outcome = await payNow(target, { run: cutAfter(site.run, () => ++sent === last) }).catch(
          () => undefined,
        );
        wasCut = sent >= last;

        const restarted = { ...target, storage: await Storage.open(target.database) };
        await finishPayments(restarted);
        await sendEntries(restarted);
        expect([dueOnRouter(router, kind), (await takings(site)).count, getsOnline(router, kind)]).toEqual(
          outcome ? ['2027-02-07', 1, true] : ['2027-01-01', 0, false],
        );
        expect(restarted.storage.list(unfinishedPayments)).toEqual([]);
      }
    }, 30_000);
  });

  test('the receipt is there after one read and one write', async () => {
    const { target, run } = await memberSite(options, newcomer('pppoe'));
    await lookAtDisk(target);
    const sent = [];
    const counting = (command, how) => (sent.push(command.verb), run(command, how));
    await payNow(target, { run: counting, onBooked: () => sent.push('receipt') });
    expect(sent).toEqual(['print', 'add', 'receipt', 'set']);
  });

  test.each(['at once', 'later'])(
    'a second device that pays for the same month %s books nothing',
    async (when) => {
      const site = await memberSite(options, newcomer('pppoe'));
      const [shown, other] = [await shownMember(site.target), await newDevice(site)];
      const first = pay(site.target, shown);
      if (when === 'later') await first;
      const outcomes = await Promise.all([first, pay(other, shown)]);
      expect(outcomes.map(({ kind }) => kind).sort()).toEqual(['changed', 'recorded']);
      expect([dueOnRouter(site.router, 'pppoe'), (await takings(site)).count]).toEqual(['2027-02-28', 1]);
    },
  );

  test("undoing a payment that never arrived leaves another device's for the same month", async () => {
    const site = await memberSite(options, newcomer('pppoe'));
    const shown = await shownMember(site.target);
    const run = (command, how) =>
      command.verb === 'print'
        ? site.run(command, how)
        : Promise.reject(new RouterError({ kind: 'timeout' }));
    const { kind, payment } = await pay(site.target, shown, { run, amount: 1 });
    expect(kind).toBe('waiting');
    await pay(await newDevice(site), shown);
    await undoPayment(site.target, shown, payment);
    expect([dueOnRouter(site.router, 'pppoe'), await takings(site)]).toEqual([
      '2027-02-28',
      { count: 1, amount: PRICE },
    ]);
  });

  test('another device finishes the payment of a phone that never came back', async () => {
    const site = await memberSite(options, newcomer('pppoe'));
    await payNow(site.target, { run: cutAfter(site.run, ({ verb }) => verb === 'add') });
    const other = await newDevice(site);
    await copySales(other);
    expect([dueOnRouter(site.router, 'pppoe'), dueOf(await shownMember(other))]).toEqual([
      '2027-01-31',
      '2027-02-28',
    ]);
    await finishPayments(other, await readMembers(site.run));
    expect(dueOnRouter(site.router, 'pppoe')).toBe('2027-02-28');
  });

  test('a device that has not heard of an undo neither moves the date again nor is refused', async () => {
    const site = await memberSite(options, newcomer('pppoe'));
    const { payment, member } = await payNow(site.target);
    const other = await newDevice(site);
    await copySales(other);
    await undoPayment(site.target, member, payment);
    expect(dueOf(await shownMember(other))).toBe('2027-01-31');
    expect(await payNow(other)).toMatchObject({ kind: 'recorded' });
    expect((await takings(site)).count).toBe(1);
  });

  test('a date that is put back by hand stays, and can be paid for again', async () => {
    const { router, target } = await memberSite(options, newcomer('pppoe'));
    const { member, payment } = await payNow(target);
    await editMember(target, member, { due: dueOn(readDate('2027-01-31')) });
    expect(dueOf(await shownMember(target))).toBe('2027-01-31');
    expect(await payNow(target, { months: 2 })).toMatchObject({ kind: 'recorded' });
    await undoPayment(target, member, payment);
    expect(dueOnRouter(router, 'pppoe')).toBe('2027-03-31');
  });

  test('a secret that was copied in WinBox pays for itself', async () => {
    const { router, target } = await memberSite(options, newcomer('pppoe'));
    router.add(SECRETS, { name: 'copy', profile: 'Home', comment: router.find(SECRETS, 'budi').comment });
    await payNow(target);
    expect(dueOf(await shownMember(target, 'copy'))).toBe('2027-01-31');
  });

  test('on a full disk the payment waits on the device, and service goes on', async () => {
    const { router, target } = await memberSite(options, newcomer('pppoe'));
    router.fillDisk();
    expect(await payNow(target)).toMatchObject({ kind: 'waiting' });
    expect([dueOnRouter(router, 'pppoe'), entryRows(router)]).toEqual(['2027-02-28', []]);
  });

  test('the books never name a login that is its own password', async () => {
    const { router, target } = await memberSite(
      options,
      newcomer('hotspot', '2027-01-31', { name: '', password: 'budi' }),
    );
    await payNow(target);
    expect(entryRows(router)).toHaveLength(1);
    expect(JSON.stringify(entryRows(router))).not.toContain('budi');
  });
});

test('this month should bring what has come and what is still due, but not from those who have left', async () => {
  const { router, target, run } = await memberSite(
    {},
    newcomer('pppoe'),
    newcomer('pppoe', '2027-01-02', { login: 'late' }),
    newcomer('hotspot', '2027-01-20', { login: 'cheap', price: 1000 }),
    newcomer('pppoe', '2026-11-02', { login: 'gone' }),
    newcomer('pppoe', '2027-02-01', { login: 'ahead' }),
  );
  router.clock.advance('1m');
  await payNow(target);
  const month = monthSoFar(
    await readMembers(run),
    (await heldBy(target)).books,
    await readOffer(run),
    readDate('2027-01-07'),
  );
  expect(month).toEqual({ received: PRICE, expected: 2 * PRICE + 1000 });
});
