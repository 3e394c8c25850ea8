import { fireEvent } from '@testing-library/react-native';
import { fill, openRouter, press, screen, see } from '@test/support/app';

const FACTORY = { site: 'factory', deviceMode: 'advanced', via: 'api' };

test.each(['dashboard', 'sell', 'setup'])('a router with no hotspot is offered one on %s', async (page) => {
  await openRouter(page, FACTORY);
  await see('This router has no hotspot yet');
  await press('Set up hotspot');
  expect(await see('Your shop')).toBeOnTheScreen();
});

test('a router that has a hotspot is sent to its checks, where sharing is a switch', async () => {
  const { router } = await openRouter('new-hotspot');
  await see('This router already has a hotspot');
  await press('Router set-up');
  await see('The hotspot is running');
  await press('Block connection sharing', 'switch');
  await press('Block sharing');
  await screen.findByRole('switch', { name: 'Block connection sharing', checked: true });
  expect(router.rows('/ip/firewall/mangle')).toMatchObject([{ 'out-interface': 'bridge' }]);
});

test("an account that lacks a right asks for an administrator's login before the preview", async () => {
  const accounts = [
    { name: 'counter', password: 'counter-Pw-1', policies: ['read', 'write', 'api'] },
    { name: 'admin', password: '' },
  ];
  const { router } = await openRouter('new-hotspot', { ...FACTORY, accounts });
  await see('Your shop');
  await fill({ 'Shop name': 'Mango', '1 day': '50' });
  await press('Country');
  await press(/^Kenya/);
  await press('Continue');
  await see(/^The account/);
  await fireEvent.press(screen.getByRole('button', { name: 'Continue', disabled: false }));
  await see(/^What changes on/);
  expect(router.journal.logins.map(({ user }) => user)).toContain('admin');
  expect(router.journal.writes).toEqual([]);
});
