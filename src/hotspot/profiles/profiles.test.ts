import { profiles } from '@/routeros/menus/profiles';
import { Storage } from '@/storage/storage';
import { PROFILES, USERS } from '@simulator/core/paths';
import { openSite } from '@test/support/sales';
import { NO_TERMS, readPlanHeader } from '../plan';
import { finishDeleteCheck } from './delete-check';
import { deleteProfile } from './delete-profile';
import { saveProfile } from './save-profile';
import { readRateLimit } from './speed';

async function siteWith(row, options) {
  const site = await openSite(options);
  const id = site.router.add(PROFILES, { name: 'Day', ...row });
  const profile = await profiles.get(site.run, id);
  const names = () => [PROFILES, USERS].flatMap((menu) => site.router.rows(menu).map(({ name }) => name));
  return { ...site, id, profile, names };
}

/** The form as it opens on a profile, with some fields changed. */
function draftOf(
  { name, sharedUsers, sessionTimeout, rateLimit, onLogin },
  { speed, terms, ...changes } = {},
) {
  const ownTerms = { ...(readPlanHeader(onLogin) ?? NO_TERMS) };
  delete ownTerms.otherFields;
  return {
    name,
    sharedUsers,
    sessionTimeout,
    ...changes,
    speed: { ...readRateLimit(rateLimit), ...speed },
    terms: { ...ownTerms, ...terms },
  };
}

const BLANK = { name: 'New', sharedUsers: 1, sessionTimeout: 0, rateLimit: '', onLogin: '' };

describe('saving a profile', () => {
  test('without terms makes a plain one, on a minimal server too', async () => {
    const site = await openSite({ bare: true });
    await saveProfile(
      site,
      undefined,
      draftOf(BLANK, { speed: { download: 2e6, upload: 512_000 }, terms: { onExpiry: 'keep' } }),
    );
    const row = site.router.find(PROFILES, 'New');
    expect(row['rate-limit']).toBe('512k/2M');
    expect(row['on-login']).toBeFalsy();
    expect(site.router.journal.writes).toHaveLength(1);
  });

  test("sends only what changed, and keeps the script and another person's edit", async () => {
    const site = await siteWith({ 'rate-limit': '1M/2M 2M/8M 1M/2M 8/8', 'on-login': ':log info "mine"' });
    site.router.set(PROFILES, site.id, { 'shared-users': '3', 'rate-limit': '512k/2M 2M/8M 1M/2M 8/8' });
    await saveProfile(site, site.profile, draftOf(site.profile, { speed: { download: 3e6 } }));
    const sent = site.router.journal.requests.filter(({ verb }) => verb === 'set').map(({ args }) => args);
    expect(sent).toEqual([{ '.id': site.id, 'rate-limit': '512k/3M 2M/8M 1M/2M 8/8' }]);
    expect(site.router.find(PROFILES, site.id)).toMatchObject({
      'shared-users': '3',
      'on-login': ':log info "mine"',
    });
  });

  test.each(['2M', 'fast'])('unchanged writes nothing, with the rate limit %s', async (rateLimit) => {
    const site = await siteWith({
      'rate-limit': rateLimit,
      'on-login': ':put (",remc,4000,1d,5000,,Enable,")',
    });
    const speed = readRateLimit(rateLimit) ?? readRateLimit('');
    expect(await saveProfile(site, site.profile, draftOf(site.profile, { speed }))).toMatchObject({
      kind: 'saved',
    });
    expect(site.router.journal.writes).toEqual([]);
  });

  test.each(['clears', 'refused'])('lifts the speed limit where an empty one %s', async (emptyRateLimit) => {
    const site = await siteWith({ 'rate-limit': '1M/2M' }, { quirks: { emptyRateLimit } });
    await saveProfile(site, site.profile, draftOf(site.profile, { speed: { download: 0, upload: 0 } }));
    const { rateLimit } = await profiles.get(site.run, site.id);
    expect(readRateLimit(rateLimit)).toMatchObject({ download: 0, upload: 0 });
  });

  test('never changes another profile that now has its id', async () => {
    const site = await siteWith({});
    site.router.set(PROFILES, site.id, { name: 'Other' });
    await expect(saveProfile(site, site.profile, draftOf(site.profile, { sharedUsers: 5 }))).rejects.toThrow(
      'not-found',
    );
    expect(site.router.journal.writes).toEqual([]);
  });
});

describe.each([{ protocol: 'rest' }, { protocol: 'api' }, { bare: true }])(
  'deleting a profile with %j',
  (options) => {
    async function heldProfile(profileInUse) {
      const site = await siteWith({}, { ...options, quirks: { profileInUse } });
      site.router.add(USERS, { name: 'k7m3p2', profile: 'Day' });
      return { ...site, before: site.names() };
    }

    test('that nobody holds removes it with one write', async () => {
      const site = await siteWith({}, options);
      expect(await deleteProfile(site, site.profile)).toEqual({ kind: 'deleted' });
      expect(site.router.journal.writes).toMatchObject([{ verb: 'remove', id: site.id }]);
    });

    test("in use gives the router's own refusal, where it refuses", async () => {
      const site = await heldProfile('refused');
      await expect(deleteProfile(site, site.profile)).rejects.toMatchObject({ failure: { kind: 'refused' } });
      expect(site.names()).toEqual(site.before);
    });

    test('in use is refused by the app, after one check, where the router would allow it', async () => {
      const site = await heldProfile('deleted');
      expect(await deleteProfile(site, site.profile)).toEqual({ kind: 'in-use', users: 1 });
      site.router.journal.clear();
      expect(await deleteProfile(site, site.profile)).toEqual({ kind: 'in-use', users: 1 });
      expect(site.router.journal.writes).toEqual([]);
      expect(site.names()).toEqual(site.before);
    });

    test.each(['refused', 'deleted'])(
      'cut off after any request leaves nothing behind (%s)',
      async (profileInUse) => {
        const site = await heldProfile(profileInUse);
        let leftovers = 0;
        for (let last = 1; last <= 12; last++) {
          let sent = 0;
          const dying = async (command) => {
            if (sent++ < last) return site.run(command);
            throw new Error('killed');
          };
          await deleteProfile(
            { ...site, run: dying, storage: await Storage.open(site.database) },
            site.profile,
          ).catch(() => {});
          leftovers += site.names().length - site.before.length;
          await finishDeleteCheck({ ...site, storage: await Storage.open(site.database) });
          expect(site.names()).toEqual(site.before);
        }
        expect(leftovers).toBeGreaterThan(0);
      },
    );
  },
);

test('opening a router with no unfinished check sends nothing', async () => {
  const site = await openSite();
  await finishDeleteCheck(site);
  expect(site.router.journal.requests).toEqual([]);
});

test('deleting the last plan removes its monitor too', async () => {
  const site = await openSite();
  const { id } = await saveProfile(
    site,
    undefined,
    draftOf(BLANK, { terms: { price: 5_000_000, validity: 86_400 } }),
  );
  expect(site.router.rows('/system/scheduler')).toHaveLength(1);
  await deleteProfile(site, await profiles.get(site.run, id));
  expect(site.router.rows('/system/scheduler')).toEqual([]);
});
