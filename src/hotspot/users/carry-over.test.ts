import { USERS } from '@simulator/core/paths';
import { phoneFollows, siteToBackUp } from '@test/support/backup-sites';
import { addVoucher, commentOf, phoneTimeOf, salesOf } from '@test/support/plans';
import { userDetails, users } from '@/routeros/menus/users';
import { putBack } from '../backup/put-back';
import { addData, addTime } from '../check/top-up';
import { checkExpiry } from '../expiry/check';
import { previewImport } from '../import/preview';
import { readUserFile } from '../import/read-user-file';
import { sendImport } from '../import/send';
import { surveyRouter } from '../import/survey';
import { ownTimeLimit } from '../voucher/ending';
import { readEvidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';
import { readChosenUsers, usersCsv } from './users-csv';

const MiB = 2 ** 20;
const YEAR = 365 * 86_400_000;
const STAMP = 'jan/08/2027 14:05:09';

/** Each takes the users off a site now, and gives the step that puts them on another. */
const MOVES = {
  async 'an export and an import'({ target }) {
    const csv = await usersCsv(await readChosenUsers(target, await users.list(target.run)));
    return async (to) => {
      const file = await readUserFile(Buffer.from(csv));
      const survey = await surveyRouter(to, file);
      const { ready } = await previewImport(file, survey, new Map());
      await sendImport(
        to.run,
        ready.map(({ user }) => user),
      );
    };
  },
  async 'a backup'({ backUp }) {
    const source = await backUp();
    return (target) => putBack(target, source);
  },
};

async function storyOf({ target }, name) {
  const [user] = await users.list(target.run, { name });
  return { ...user, ...voucherStatus(user, await readEvidence(target)) };
}

afterEach(() => jest.restoreAllMocks());

describe.each(
  Object.keys(MOVES).flatMap((how) => [
    [how, '7.24'],
    [how, '6.49'],
  ]),
)('through %s on %s', (how, version) => {
  const sites = () => Promise.all([siteToBackUp({ version }), siteToBackUp({ version })]);
  const move = async (from, to) => (await MOVES[how](from))(to.target);

  test('a running session counts against the limits', async () => {
    const [from, to] = await sites();
    addVoucher(from.router, 'busy', { 'limit-uptime': '3h', 'limit-bytes-total': String(1024 * MiB) });
    from.router.customers.login('busy');
    from.router.customers.use('busy', { time: '1h50m', download: 900 * MiB });
    await move(from, to);
    expect(await storyOf(to, 'busy')).toMatchObject({
      timeLimit: 4200,
      dataLimit: 124 * MiB,
      expiresAt: expect.any(Number),
    });
  });

  test('each limit keeps its direction, and every other property survives', async () => {
    const [from, to] = await sites();
    const [{ name: server }] = from.router.rows('/ip/hotspot');
    const kept = {
      server,
      address: '10.5.50.9',
      'mac-address': '02:00:5E:00:00:01',
      email: 'a@b.example',
      routes: '192.0.2.0/24',
    };
    const limits = { 'limit-bytes-in': '500', 'bytes-in': '100', 'limit-bytes-out': '1000000' };
    addVoucher(from.router, 'part', { profile: 'default', ...kept, ...limits, 'bytes-out': '321' });
    addVoucher(from.router, 'drained', { profile: 'default', ...limits, 'bytes-out': '1000321' });
    await move(from, to);
    expect(to.router.find(USERS, 'part')).toMatchObject(kept);
    expect(await storyOf(to, 'part')).toMatchObject({
      stage: 'in-use',
      uploadLimit: 400,
      downloadLimit: 999_679,
      dataLimit: 0,
    });
    expect(await storyOf(to, 'drained')).toMatchObject({
      stage: 'finished',
      uploadLimit: 400,
      downloadLimit: 1,
    });
  });

  test('one that ran out of data arrives out of data, and more data gives it the time that it had left', async () => {
    const [from, to] = await sites();
    const used = { comment: `${STAMP} vc:b1`, uptime: '1h', 'bytes-out': '5000' };
    addVoucher(from.router, 'drained', { ...used, 'limit-uptime': '3h', 'limit-bytes-total': '5000' });
    await move(from, to);
    expect(await storyOf(to, 'drained')).toMatchObject({ finishedBy: 'data', dataLeft: 0 });

    const [shown] = await userDetails.list(to.target.run, { name: 'drained' });
    await addData(to.target.run, shown, MiB);
    expect(await storyOf(to, 'drained')).toMatchObject({ stage: 'in-use', timeLeft: 7200 });
  });

  test('one that ran out of time is not taken for the victim of a clock, and gets only the time that is added', async () => {
    const [from, to] = await sites();
    addVoucher(from.router, 'spent', { comment: `${STAMP} vc:b1`, 'limit-uptime': '3h', uptime: '3h' });
    await move(from, to);
    to.router.set(USERS, 'spent', { disabled: 'false' });
    to.router.customers.login('spent');
    to.router.clock.advance('1m');
    expect(await storyOf(to, 'spent')).toMatchObject({ stage: 'finished', timeUsed: 1 });
    expect((await checkExpiry(to.target, phoneTimeOf(to.router))).misdated).toEqual([]);

    phoneFollows(to.router);
    const [shown] = await userDetails.list(to.target.run, { name: 'spent' });
    await addTime(to.target.run, shown, 3600, 10_800);
    expect(await storyOf(to, 'spent')).toMatchObject({ stage: 'in-use', timeLeft: 3600 });
  });

  test("somebody's note that starts with a past date ends nobody", async () => {
    const [from, to] = await sites();
    const noted = { profile: 'default', comment: '2026-11-02 09:00:00 account created', disabled: 'false' };
    for (const name of ['owner', 'x']) addVoucher(from.router, name, noted);
    await move(from, to);
    for (const name of ['owner', 'x']) {
      expect(to.router.find(USERS, name)).toMatchObject(noted);
      expect(await storyOf(to, name)).toMatchObject({ stage: 'unused', timeLimit: 0 });
    }
  });

  test('a voucher whose use a power cut erased stays used, ends on time, and is not sold again', async () => {
    const [from, to] = await sites();
    addVoucher(from.router, 'erased');
    from.router.customers.login('erased');
    from.router.customers.logout('erased');
    from.router.set(USERS, 'erased', { comment: 'vc:b1', uptime: '0s' });
    await move(from, to);
    expect(await storyOf(to, 'erased')).toMatchObject({ stage: 'in-use', comment: `${STAMP} vc:b1` });
    expect(to.router.customers.login('erased').ok).toBe(true);
    expect(salesOf(to.router)).toEqual([]);
  });

  test('a voucher that was ended before its stamp arrives ended, with what it had left', async () => {
    const [from, to] = await sites();
    const ended = { comment: `${STAMP} ended:10800s:00009; vc:b1`, 'limit-uptime': '1s', uptime: '1h' };
    addVoucher(from.router, 'card', { ...ended, password: 'card', 'limit-bytes-total': '5000' });
    await move(from, to);
    const story = await storyOf(to, 'card');
    expect(story).toMatchObject({ stage: 'finished', dataLimit: 5000, disabled: false });
    expect(ownTimeLimit(story)).toBe(7200);
  });

  test('one that is past its stamp by both clocks is ended, and keeps its limit', async () => {
    const [from, to] = await sites();
    addVoucher(from.router, 'member', { comment: `${STAMP} vc:b1`, 'limit-uptime': '3h' });
    const arrive = await MOVES[how](from);
    to.router.clock.advance('25h');
    phoneFollows(to.router);
    await arrive(to.target);
    const story = await storyOf(to, 'member');
    expect([story.timeLimit, ownTimeLimit(story)]).toEqual([1, 10_800]);
  });

  test.each(['old router', 'new router', 'phone'])(
    "a year too much on the %s's clock ends nothing",
    async (wrong) => {
      const [from, to] = await sites();
      addVoucher(from.router, 'card', { password: 'card', comment: `${STAMP} vc:b1`, 'limit-uptime': '3h' });
      phoneFollows(wrong === 'old router' ? to.router : from.router, wrong === 'phone' ? YEAR : 0);
      const jumped = { 'old router': from, 'new router': to }[wrong];
      await jumped?.target.run({
        menu: '/system/clock',
        verb: 'set',
        args: { date: version === '6.49' ? 'jan/07/2028' : '2028-01-07' },
      });
      await move(from, to);
      expect(to.router.find(USERS, 'card')).toMatchObject({ 'limit-uptime': '3h', disabled: 'false' });
      expect(commentOf(to.router, 'card')).toBe(`${STAMP} vc:b1`);
    },
  );
});
