import { addRouter, fill, fillRouterForm, press, routerCard, setSwitch } from '@test/support/journeys';
import { connecting } from './connecting';

export async function firstMinute({ page, simulate, stop }) {
  const simulator = await simulate({ tls: true });
  const { host, ports, login } = simulator;
  await stop('routers-empty', 'No routers yet');

  await press(page, 'Add');
  await stop('router-form', 'New router');
  await setSwitch(page, 'HTTPS', false);
  await press(page, 'Save');
  await stop('router-form-invalid', 'Fill this in.');

  await setSwitch(page, 'HTTPS', true);
  await fill(page, { Name: 'Cafe', Host: host, Port: ports.https, Username: login.username, Password: 'x' });
  await press(page, 'Test connection');
  await stop('test-untrusted', 'Fingerprint');
  await press(page, 'Trust');
  await stop('test-failed', 'Wrong username or password');
  await press(page, 'Show router commands');
  await stop('router-commands', 'Copy commands');
  await press(page, 'Close');
  await fill(page, { Password: login.password });
  await press(page, 'Test connection');
  await stop('test-passed', /RouterOS 7/);
  await press(page, 'Save');

  await fillRouterForm(page, simulator, { via: 'apiTls' });
  await press(page, 'Save');
  await stop('certificate', 'Is this your router?');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Discard');

  const unplugged = await simulate({});
  unplugged.faults.linkDown();
  await addRouter(page, unplugged, { name: 'Night market, by the north gate' });
  await addRouter(page, await simulate({}), { name: 'Roof', via: 'api' });
  await stop('routers', 'Offline');
  await press(page, 'More actions for Roof');
  await stop('router-menu', 'Delete');
  await press(page, 'Delete');
  await stop('router-delete', 'Delete Roof?');
  await press(page, 'Cancel');

  await press(page, 'Settings');
  await stop('settings', 'Live updates');
  await press(page, 'Dashboard refresh');
  await stop('settings-choice', 'Every 10 seconds');
  await press(page, 'Close');

  await page.goto(new URL('/nowhere', page.url()).href);
  await stop('not-found', 'There is no such page');
  await press(page, 'Go to routers');
  await routerCard(page).click();
  await stop('password', 'Password needed');
  await press(page, 'Back');

  await connecting({ page, simulate, stop });
}
