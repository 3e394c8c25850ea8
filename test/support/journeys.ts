/** Steps that browser journeys and the benchmark share. */

import type { Locator, Page } from 'playwright-core';
import { usesTls, type Ports, type Simulator } from '../../simulator/listeners';

type Name = string | RegExp;
type Address = Pick<Simulator, 'host' | 'ports' | 'login'>;

interface RouterOptions {
  name?: string;
  via?: keyof Ports;
  password?: string;
}

export const button = (page: Page, name: Name): Locator => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: Name): Locator => page.getByRole('textbox', { name, exact: true });
export const openTab = (page: Page, name: Name) => page.getByRole('tab', { name, exact: true }).click();

/** Of several with the name, it takes the last: the one in an open sheet. */
export const press = (page: Page, name: Name) => button(page, name).last().click();

export async function fill(page: Page, values: Record<string, string | number>) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(String(text));
}

export async function choose(page: Page, name: Name, option: Name) {
  await press(page, name);
  await page.getByRole('menuitem', { name: option, exact: true }).click();
}

export const setSwitch = (page: Page, name: Name, on: boolean) =>
  page.getByRole('switch', { name, exact: true }).setChecked(on);

/** Fills in the Router form from the Router list. `via` names one of the simulator's ports. */
export async function fillRouterForm(
  page: Page,
  simulator: Address,
  { name = 'Cafe', via = 'http', password = simulator.login.password }: RouterOptions = {},
) {
  await press(page, 'Add');
  await setSwitch(page, 'Binary API', via.startsWith('api'));
  await setSwitch(page, 'HTTPS', usesTls(via));
  if (via === 'https') await setSwitch(page, 'Accept self-signed certificate', true);
  await fill(page, {
    Name: name,
    Host: simulator.host,
    Port: simulator.ports[via],
    Username: simulator.login.username,
    Password: password,
  });
}

export async function addRouter(page: Page, simulator: Address, options: RouterOptions = {}) {
  await fillRouterForm(page, simulator, options);
  await press(page, 'Save');
  if (options.via && usesTls(options.via)) await press(page, 'Trust');
  await routerCard(page, options.name).waitFor();
}

export const routerCard = (page: Page, name = 'Cafe') =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

export async function addAndOpenRouter(page: Page, simulator: Address, options: RouterOptions = {}) {
  await addRouter(page, simulator, options);
  await routerCard(page, options.name).click();
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
}
