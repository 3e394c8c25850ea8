import { USERS } from '@simulator/core/paths';
import {
  addVoucher,
  commentOf,
  connectedSite,
  DAY_PLAN,
  ownRows,
  phoneTimeOf,
  salesOf,
} from '@test/support/plans';
import { targetOn } from '@test/support/evidence';
import { RouterError } from '@/routeros/failure';
import { userDetails } from '@/routeros/menus/users';
import { renew } from '../check/renew';
import { savePlan } from '../expiry/save-plan';
import { removeUsers } from '../users/change-users';
import { editUser } from '../users/save-user';

const CODE = 'k7m3p2';
const MAC = '02:00:5E:00:00:01';
const RENEWAL = { profile: 'Day', timeLimit: 0, dataLimit: 0 };

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['6.49', 86_400, '1d', 'jan/08/2027 14:05:09'],
  ['7.24', 86_400, '1d', 'jan/08/2027 14:05:09'],
  ['7.24', 0, '', 'first login counted:'],
])(
  'on %s, with a validity of %d s, a login that waits for the clock',
  (version, validity, written, stamp) => {
    async function waiting() {
      const { router, target } = await connectedSite({ version });
      await savePlan(target, { fields: { name: 'Day' }, terms: { ...DAY_PLAN, validity } });
      const id = addVoucher(router, CODE);
      addVoucher(router, 'owner', { comment: 'VIP' });
      jest.spyOn(Date, 'now').mockReturnValue(phoneTimeOf(router));
      router.clock.set('1970-01-02 00:10:00');
      const { address } = router.customers.login({ name: CODE, mac: MAC });
      router.customers.logout(CODE);
      expect(salesOf(router)).toEqual([]);
      function trustClock() {
        router.clock.set('2027-01-07 14:06:30');
        router.clock.advance('2m');
        router.customers.login('owner');
        router.customers.logout('owner');
      }
      const sale = `jan/07/2027-|-14:05:09-|-${CODE}-|-5000-|-${address}-|-${MAC}-|-${written}-|-Day-|-vc:b1`;
      return { router, run: target.run, user: await userDetails.get(target.run, id), sale, trustClock };
    }

    test("keeps its sale, at the phone's time, when it is deleted", async () => {
      const { router, run, user, sale, trustClock } = await waiting();
      expect((await removeUsers(run, [user])).outcomes).toEqual([{ state: 'done' }]);
      trustClock();
      expect([salesOf(router), ownRows(router)]).toEqual([[sale], []]);
    });

    test('keeps its sale when it is renewed, and the renewal makes a second', async () => {
      const { router, run, user, sale, trustClock } = await waiting();
      expect((await renew(await targetOn(run), user, RENEWAL)).outcome).toBe('done');
      trustClock();
      router.customers.login(CODE);
      expect(salesOf(router)).toEqual([sale, expect.stringMatching(/-\|-vc-renewed-\w+ vc:b1$/)]);
    });

    test.each([
      [{ note: 'vc room 12' }, CODE, 'vc room 12'],
      [{ name: 'ana' }, 'ana', 'vc:b1'],
    ])('is sold once and stamped when it is edited with %j', async (edits, name, note) => {
      const { router, run, user, sale, trustClock } = await waiting();
      await editUser(run, user, edits);
      trustClock();
      router.customers.login(name);
      expect([salesOf(router), commentOf(router, name)]).toEqual([[sale], `${stamp} ${note}`]);
    });

    test.each(['the link breaks', 'the router gets its time'])(
      'is sold once if %s before any request of a deletion',
      async (event) => {
        for (let nth = 1, reached = true; reached; nth++) {
          const { router, run, user, trustClock } = await waiting();
          let left = nth;
          const disturbed = async (command, options) => {
            if (--left === 0 && event === 'the link breaks') throw new RouterError({ kind: 'timeout' });
            if (left === 0) trustClock();
            return run(command, options);
          };
          await removeUsers(disturbed, [user]);
          reached = left <= 0;
          trustClock();
          expect(salesOf(router)).toHaveLength(1);
        }
      },
    );

    test('is not deleted while the router refuses its sale', async () => {
      const { router, run, user } = await waiting();
      router.fillDisk('refuses');
      expect((await removeUsers(run, [user])).outcomes).toMatchObject([{ state: 'failed' }]);
      expect(router.rows(USERS, { name: CODE })).toHaveLength(1);
    });
  },
);
