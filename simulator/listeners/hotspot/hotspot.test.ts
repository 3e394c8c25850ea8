import { createHash } from 'node:crypto';
import { http } from '@test/support/plain-clients';
import { simulate } from '@test/support/simulators';
import { createRouter } from '../../core';
import { ACTIVE, FILES, SERVER_PROFILES, USERS } from '../../core/paths';
import { DEFAULT_QUIRKS } from '../../core/quirks';
import { render } from './template';

async function hotspot(files, loginBy = 'http-chap,http-pap') {
  const simulator = await simulate({ site: 'empty' });
  const { router } = simulator;
  router.set(SERVER_PROFILES, 'hsprof1', { 'login-by': loginBy });
  router.add(USERS, { name: 'k7m3p2', password: 'k7m3p2', 'limit-uptime': '1h', 'limit-bytes-total': '900' });
  for (const [file, contents] of Object.entries(files)) {
    const name = `hotspot/${file}`;
    if (router.find(FILES, name)) router.remove(FILES, name);
    if (contents !== undefined) router.add(FILES, { name, contents });
  }
  const ask = (path, headers) => http(simulator, `GET ${path}`, { port: simulator.ports.hotspot, headers });
  return { router, ask, text: async (path) => (await ask(path)).text };
}

test.each([
  ['$(a) $(a-esc)', 'x y&$(b) x+y%26%24%28b%29'],
  ['$(if a)1$(endif)$(if none)2$(endif)$(if unknown)3$(endif)', '1'],
  [`$(if b == yes)1$(endif)$(if b == 'yes')2$(endif)$(if b != "yes")3$(endif)`, '12'],
  ['$(if none)1$(elif b == no)2$(elif b)3$(elif a)4$(else)5$(endif)', '3'],
  ['$(if none)$(if b)1$(else)2$(endif)$(else)3$(endif)', '3'],
])('the template %s gives %s', (template, body) =>
  expect(render(template, { a: 'x y&$(b)', b: 'yes', none: '' }, DEFAULT_QUIRKS).body).toBe(body),
);

test('an outside site leads to the login page until the visitor is in', async () => {
  const { ask } = await hotspot({});
  const outside = () => ask('/news', { host: 'site.example' });
  expect(await outside()).toMatchObject({
    status: 302,
    headers: { location: expect.stringMatching(/\/login\?dst=http%3A%2F%2Fsite.example%2Fnews$/) },
  });
  await ask('/login?username=k7m3p2&password=k7m3p2');
  expect((await outside()).status).toBe(200);
});

test('each request has its files, in order, and only text files are filled in', async () => {
  const { ask, text } = await hotspot({
    'flogin.html': 'failed: $(error) / $(error-orig)',
    'errors.txt': '# note\ninvalid-username = no $(username) here',
    'alogin.html': undefined,
    'a.txt': '$(logged-in)',
    'a.js': '$(logged-in)',
  });
  expect(await text('/login?username=x')).toBe('failed: no x here / invalid username or password');
  expect([await text('/a.txt'), await text('/a.js'), (await ask('/b.txt')).status]).toEqual([
    'no',
    '$(logged-in)',
    404,
  ]);
  expect((await ask('/status')).headers.location).toMatch(/\/login$/);
  expect((await ask('/login?username=k7m3p2&password=k7m3p2')).headers.location).toMatch(/\/status$/);
});

test('the status page is told what is left, and logging out ends the session', async () => {
  const { router, text } = await hotspot({
    'status.html': '$(session-time-left) $(session-time-left-secs) $(remain-bytes-total) $(remain-bytes-in)',
    'logout.html': '$(username) $(uptime)',
  });
  await text('/login?username=k7m3p2&password=k7m3p2');
  router.customers.use('k7m3p2', { time: '10m', download: 200 });
  expect([await text('/status'), await text('/logout')]).toEqual(['50m 3000 700 ---', 'k7m3p2 10m']);
  expect(router.rows(ACTIVE)).toEqual([]);
});

test('a challenge is good for one try within the hour', async () => {
  const { router, text } = await hotspot({ 'login.html': '$(chap-id)$(chap-challenge)' }, 'http-chap');
  const answer = (page, password) => {
    const [id, ...challenge] = page.match(/\d{3}/g).map((digits) => parseInt(digits, 8));
    const bytes = Buffer.from([id, ...Buffer.from(password), ...challenge]);
    return text(`/login?username=k7m3p2&password=${createHash('md5').update(bytes).digest('hex')}`);
  };
  const first = await text('/login');
  expect(first).toMatch(/^(\\[0-7]{3}){17}$/);
  await answer(first, 'wrong');
  const third = await answer(first, 'k7m3p2');
  router.clock.advance('1h');
  const fourth = await answer(third, 'k7m3p2');
  expect(router.rows(ACTIVE)).toEqual([]);
  await answer(fourth, 'k7m3p2');
  expect(router.rows(ACTIVE)).toMatchObject([{ 'login-by': 'http-chap' }]);
});

test('a board with a flash folder keeps only that over a restart', () => {
  const router = createRouter({ flash: true });
  for (const name of ['own/a.txt', 'flash/own/a.txt'])
    router.execute({ menu: FILES, verb: 'add', args: { name } });
  router.reboot();
  const names = router.rows(FILES).map(({ name }) => name);
  expect(names.filter((name) => name.includes('own'))).toEqual(['flash/own/a.txt', 'flash/own']);
  expect(names).toContain('flash/hotspot/login.html');
});
