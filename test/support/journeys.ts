/** Steps that browser journeys share. Each takes a Playwright page. */

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Of several with the name, it takes the last: the one in an open sheet. */
export const press = (page, name) => button(page, name).last().click();

export async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(String(text));
}

export async function choose(page, name, option) {
  await press(page, name);
  await page.getByRole('menuitem', { name: option, exact: true }).click();
}

export const setSwitch = (page, name, on) => page.getByRole('switch', { name, exact: true }).setChecked(on);

/** Fills in the Router form from the Router list. `via` names one of the simulator's ports. */
export async function fillRouterForm(
  page,
  simulator,
  { name = 'Cafe', via = 'http', password = simulator.login.password } = {},
) {
  await press(page, 'Add');
  await setSwitch(page, 'Binary API', via.startsWith('api'));
  await setSwitch(page, 'HTTPS', via === 'https' || via === 'apiTls');
  if (via === 'https') await setSwitch(page, 'Accept self-signed certificate', true);
  await fill(page, {
    Name: name,
    Host: simulator.host,
    Port: simulator.ports[via],
    Username: simulator.login.username,
    Password: password,
  });
}

export async function addRouter(page, simulator, options = {}) {
  await fillRouterForm(page, simulator, options);
  await press(page, 'Save');
  if (options.via === 'https' || options.via === 'apiTls') await press(page, 'Trust');
  await routerCard(page, options.name).waitFor();
}

export const routerCard = (page, name = 'Cafe') => page.getByRole('button', { name: new RegExp(`^${name}`) });

export async function addAndOpenRouter(page, simulator, options = {}) {
  await addRouter(page, simulator, options);
  await routerCard(page, options.name).click();
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
}
