import { SCRIPTS, USERS } from '@simulator/core/paths';
import { CODE, counter } from '@test/support/complaints';
import { targetOn } from '@test/support/evidence';
import { addVoucher, commentOf, connectedSite, DAY_PLAN, phoneTimeOf, salesOf } from '@test/support/plans';
import { connect } from '@test/support/simulators';
import { userDetails } from '@/routeros/menus/users';
import { renew } from '../check/renew';
import { addTime } from '../check/top-up';
import { checkExpiry } from '../expiry/check';
import { repairExpiry } from '../expiry/repair';
import { planRepair } from '../expiry/repair-plan';
import { savePlan } from '../expiry/save-plan';
import { editUser } from './save-user';

/** The bytes E4 EE EC, a word in Windows-1251, as the simulator holds them. */
const WORD = '\udce4\udcee\udcec';
const NOTE = `vc:b1 ${WORD} "$[x]" café`;

async function repair({ router, target }) {
  const approved = planRepair(await checkExpiry(target, phoneTimeOf(router)));
  expect(await repairExpiry(target, approved, phoneTimeOf(router))).toEqual({ kind: 'repaired' });
}

describe.each([
  ['api', '6.49', 'raw'],
  ['rest', '7.24', 'raw'],
  ['rest', '7.24', 'escaped'],
])(
  'over %s on %s, with %s bytes, a comment in an old code page survives',
  (protocol, version, invalidUtf8) => {
    const options = { version, quirks: { invalidUtf8 } };

    async function stampedVoucher() {
      const site = await counter(protocol, options);
      site.router.set(USERS, CODE, { comment: NOTE, 'limit-uptime': '3h' });
      site.login();
      return site;
    }

    test('added time, which is added once although replies are lost', async () => {
      const { router, run, shown, faults } = await stampedVoucher();
      faults.add({ kind: 'lost-reply', match: ({ args }) => args?.name === 'hotspot-monitor-edit' });
      await expect(addTime(run, await shown(), 3600, 0)).rejects.toThrow();
      faults.add({ kind: 'lost-reply', match: { verb: 'run' } });
      expect((await addTime(run, await shown(), 3600, 0)).outcome).toBe('done');
      expect(router.find(USERS, CODE)).toMatchObject({
        comment: `jan/08/2027 15:05:09 ${NOTE}`,
        'limit-uptime': '4h',
      });
      expect(router.rows(SCRIPTS)).toHaveLength(salesOf(router).length);
    });

    test('a renewal', async () => {
      const { router, run, shown } = await stampedVoucher();
      await renew(await targetOn(run), await shown(), { profile: 'Day', timeLimit: 7200, dataLimit: 0 });
      expect(commentOf(router, CODE).replace(/^vc-renewed-\w+ /, '')).toBe(NOTE);
      expect(router.find(USERS, CODE)['limit-uptime']).toBe('2h');
    });

    test('words that are typed in front of it', async () => {
      const { router, run, shown } = await stampedVoucher();
      const user = await shown();
      await editUser(run, user, {
        note: user.comment.slice(21).replace('vc:b1', 'vc:b1 paid'),
        password: '"$x',
      });
      expect(router.find(USERS, CODE)).toMatchObject({
        comment: `jan/08/2027 14:05:09 ${NOTE.replace('vc:b1', 'vc:b1 paid')}`,
        password: '"$x',
      });
    });

    test('a repair that stamps it, and one that moves its stamp with the clock', async () => {
      const site = await connectedSite(options);
      const { router, target } = site;
      await savePlan(target, { fields: { name: 'Day' }, terms: DAY_PLAN });
      addVoucher(router, CODE, { comment: NOTE, uptime: '1h' });
      await repair(site);
      expect(commentOf(router, CODE)).toBe(`jan/08/2027 14:05:09 ${NOTE}`);

      const phoneTime = phoneTimeOf(router);
      router.powerCut({ clock: { behind: '2d' } });
      router.set(USERS, CODE, { comment: `jan/06/2027 14:05:09 ${NOTE}` });
      await repairExpiry(
        target,
        planRepair(await checkExpiry(target, phoneTime), { phoneIsRight: true }),
        phoneTime,
      );
      expect(commentOf(router, CODE)).toBe(`jan/08/2027 14:05:09 ${NOTE}`);
    });
  },
);

test('a server that runs no scripts takes an accented comment, and is never sent a garbled one', async () => {
  const { router, run } = await connect('rest', { site: 'empty', bare: true });
  const edit = async (name, comment) => {
    const user = await userDetails.get(run, router.add(USERS, { name, comment }));
    await editUser(run, user, { note: `paid ${user.comment}` }).catch(() => undefined);
    return commentOf(router, name);
  };
  expect(await edit('one', 'café')).toBe('paid café');
  expect(await edit('two', WORD)).toBe(WORD);
});
