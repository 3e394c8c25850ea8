import { createRouter } from '.';
import { addPppoe } from '../sites/pppoe';
import { PPP_ACTIVE, SECRETS } from './paths';

function site(options) {
  const router = createRouter({ site: 'empty', now: '2027-01-07 10:00:00', ...options });
  addPppoe(router);
  router.add(SECRETS, { name: 'budi', password: 'pw', profile: 'Home', service: 'pppoe' });
  return router;
}
const cutOff = (router) => router.execute({ menu: PPP_ACTIVE, verb: 'remove', args: { '.id': 'budi' } });

test('a home gets an address from its profile, and an interface that counts its traffic', () => {
  const router = site();
  expect(router.homes.switchOn('budi')).toEqual({ ok: true, address: '10.20.0.2', profile: 'Home' });
  router.homes.use('budi', { upload: 10, download: 200 });
  router.clock.advance('5m');
  expect(router.rows(PPP_ACTIVE)).toMatchObject([{ name: 'budi', service: 'pppoe', uptime: '5m' }]);
  expect(router.find('/interface', '<pppoe-budi>')).toMatchObject({ 'rx-byte': '10', 'tx-byte': '200' });
});

test.each([
  [{ password: 'wrong' }, {}],
  [{ service: 'l2tp' }, {}],
  [{}, { disabled: 'yes' }],
  [{}, { 'caller-id': '02:00:5E:00:53:01' }],
  [{}, { profile: 'default' }],
])('%j is refused by a secret with %j', (dialler, secret) => {
  const router = site();
  router.set(SECRETS, 'budi', secret);
  expect(router.homes.switchOn({ name: 'budi', ...dialler }).ok).toBe(false);
});

test.each([
  ['6.49', 'jan/07/2027 10:00:00'],
  ['7.24', '2027-01-07 10:00:00'],
])('on %s a new profile acts only once the home has been cut off and dials again', (version, at) => {
  const router = site({ version });
  router.homes.switchOn('budi');
  router.set(SECRETS, 'budi', { profile: 'Unpaid' });
  expect(router.homes.profileOf('budi')).toBe('Home');
  cutOff(router);
  expect(router.find(SECRETS, 'budi')).toMatchObject({
    'last-logged-out': at,
    'last-disconnect-reason': 'nas-request',
  });
  router.clock.advance('1s');
  expect(router.rows(PPP_ACTIVE)).toMatchObject([{ address: '10.99.0.2' }]);
});

test('homes dial again after a restart', () => {
  const router = site();
  router.homes.switchOn('budi');
  router.reboot();
  expect(router.rows(PPP_ACTIVE)).toEqual([]);
  router.clock.advance('1s');
  expect(router.homes.profileOf('budi')).toBe('Home');
});

test('without the package, a script that names a PPP menu does not start', () => {
  const router = createRouter({ version: '6.49', pppPackage: false });
  const { output, error } = router.runScript(':put "a";:do {:put [/ppp secret find]} on-error={}');
  expect([output, error]).toEqual([[], expect.any(String)]);
});
