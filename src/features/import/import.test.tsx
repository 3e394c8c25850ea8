import { USERS } from '@simulator/core/paths';
import { filePicker } from '@test/device/expo-document-picker';
import { choose, navigate, openRouter, press, screen, see, seeNo } from '@test/support/app';

const FILE = 'Username;Password;Profile\n0123;0123;1h\nk7m3p2;x;Week\n1.23E+11;x;1h\nB305518;x;1h\n';
const THREE = 'Username,Password,Profile\nu1,p,1h\nu2,p,1h\nu3,p,1h\n';
const has = (router, name) => router.rows(USERS, { name }).length;

async function pick(content, button = 'Choose a file') {
  filePicker.file = { name: 'users.csv', content };
  await press(button);
}

test.each(['http', 'api'])('a file is previewed, given a profile and imported once (%s)', async (via) => {
  const { router } = await openRouter('import', { via });
  await pick(FILE);
  await see('The router has no profile “Week”.');
  await see(/turned this into “1.23E\+11”/);
  await see('Line 4');
  await press('On the router (1)');
  await see('B305518');
  expect(has(router, '0123')).toBe(0);

  await choose('Profile in place of Week', 'default');
  await press('Import 2 users');
  await see('2 users added');
  expect(router.rows(USERS, { name: '0123' })).toMatchObject([{ password: '0123', profile: '1h' }]);
  expect(router.rows(USERS, { name: 'k7m3p2' })).toMatchObject([{ profile: 'default' }]);

  await pick(FILE, 'Another file');
  await see('On the router (3)');
  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
});

test('Done goes back to a list that has the new users, without reading it again', async () => {
  const { simulator, routerId } = await openRouter('users');
  await see('B305518');
  await navigate(`/router/${routerId}/import`);
  await pick(THREE);
  await press('Import 3 users');
  await see('3 users added');
  const reread = simulator.faults.add({ kind: 'silent', match: { menu: USERS, verb: 'print' } });
  await press('Done');
  await seeNo('3 users added');
  await see('u3');
  expect(reread.struck).toBe(0);
});

test('Cancel stops after the user under way, and Retry sends the rest', async () => {
  const { router, simulator } = await openRouter('import');
  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  simulator.faults.add({ kind: 'late-reply', until, match: { verb: 'add' }, nth: 2 });
  await pick(THREE);
  await press('Import 3 users');
  await see('1 of 3');
  await press('Cancel');
  answer();
  await see('Not tried.');
  expect(has(router, 'u3')).toBe(0);
  await press('Retry the rest');
  await see('3 users added');
  expect(['u1', 'u2', 'u3'].map((name) => has(router, name))).toEqual([1, 1, 1]);
});

test("a refused user is shown with the router's words", async () => {
  const { simulator } = await openRouter('import');
  simulator.faults.add({ kind: 'refused', message: 'failure: no space', match: { verb: 'add' } });
  await pick(THREE);
  await press('Import 3 users');
  await see('2 users added');
  await see(/no space/);
  await see('u1');
});

test('a workbook is refused, and a failed comparison can be retried', async () => {
  const { simulator } = await openRouter('import');
  await pick('PK\x03\x04');
  await see('This is a workbook or a ZIP file');
  simulator.faults.add({ kind: 'refused', message: 'failure: busy', match: { menu: USERS } });
  await pick(THREE);
  await press('Retry');
  await see('Ready (3)');
});

test('a read-only account gets the preview only', async () => {
  await openRouter('import', { policies: ['read', 'api', 'rest-api'] });
  await pick(THREE);
  await see('Ready (3)');
  await see('Read-only account');
  expect(screen.getByRole('button', { name: 'Import 3 users' })).toBeDisabled();
});

test('a lone Uptime column is asked about, and the answer decides the limit', async () => {
  const { router } = await openRouter('import');
  await pick('Code,Profile,Uptime\nk7m3p2,default,3h\n');
  await see('What does the Uptime column hold?');
  await press('The time limit');
  await press('Import 1 user');
  await see('1 user added');
  expect(router.find(USERS, 'k7m3p2')['limit-uptime']).toBe('3h');
});

test('a link that is cut gives Not confirmed, and Retry the true total', async () => {
  const { simulator } = await openRouter('import');
  await pick(THREE);
  await see('Ready (3)');
  simulator.faults.add({ kind: 'lost-reply', match: { verb: 'add' } });
  simulator.faults.add({
    kind: 'lost-request',
    match: { menu: USERS, verb: 'print' },
    nth: 2,
    times: Infinity,
  });
  await press('Import 3 users');
  await see('Not confirmed: 1 user');
  await seeNo(/users? added/);
  simulator.faults.clear();
  await press('Retry the rest');
  await see('3 users added');
});
