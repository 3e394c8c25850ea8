import { startSimulator } from '@simulator/listeners';
import { addAndOpenRouter } from '@test/support/journeys';
import { counter } from './counter';
import { dailyWork, lists, vouchers } from './daily-work';
import { questions } from './questions';
import { firstMinute } from './first-minute';
import { loginPage } from './login-page';
import { members } from './members';
import { newHotspot, routerSetup } from './router-setup';
import { sellers } from './sellers';
import { demo, emptySite, readOnly, trouble } from './states';
import { backup, plansAndTakings, severalRouters, upkeep } from './upkeep';

/** Between them they show every screen, sheet and state once. Each starts from a fresh install. */
export const CHAPTERS = {
  'first-minute': firstMinute,
  'new-hotspot': newHotspot,
  'daily-work': dailyWork,
  questions,
  counter,
  lists,
  vouchers,
  sellers,
  'plans-and-takings': plansAndTakings,
  members,
  'several-routers': severalRouters,
  upkeep,
  'router-setup': routerSetup,
  'login-page': loginPage,
  backup,
  'empty-site': emptySite,
  'read-only': readOnly,
  trouble,
  demo,
};

/** Walks one chapter, and calls `atStop(page, name)` wherever there is something new to look at. */
export async function walk(app, chapter, atStop, options = {}) {
  const simulators = [];
  const visit = await app.open({ reducedMotion: 'reduce', ...options });
  const { page } = visit;

  async function simulate(settings) {
    simulators.push(await startSimulator({ now: '2027-01-20 15:40:00', ...settings }));
    return simulators.at(-1);
  }
  async function openSite(settings) {
    const simulator = await simulate(settings);
    await addAndOpenRouter(page, simulator, { name: 'Harbour Café', via: settings.tls ? 'https' : 'http' });
    return simulator;
  }
  /** `sign` is a text that shows the screen to be ready. */
  async function stop(name, sign) {
    await page.getByText(sign).filter({ visible: true }).first().waitFor();
    // Nothing is pictured under the pointer.
    await page.mouse.move(0, 0);
    await atStop(page, name);
  }

  try {
    await CHAPTERS[chapter]({ page, simulate, openSite, stop });
    return visit;
  } finally {
    await page.close();
    await Promise.all(simulators.map((simulator) => simulator.close()));
  }
}
