import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { lookUp, statusOf } from '@/hotspot/check/lookup';
import { verdictOf } from '@/hotspot/check/verdict';
import { readTicketState } from '@/hotspot/counter/ticket';
import { checkExpiry } from '@/hotspot/expiry/check';
import { readChosenCards } from '@/hotspot/printing/chosen-cards';
import { readChosenUsers, usersCsv } from '@/hotspot/users/users-csv';
import { ourBatches, stockOf, watchUsers } from './screens';
import { demand } from './violation';

const USED = ['in-use', 'finished'];
const FINISHED_VERDICTS = ['expired', 'overdue', 'out-of-time', 'out-of-data'];

const stagesIf = (used) => (used ? USED : ['unused']);
const usersOf = ({ entries }) => entries.map(({ user }) => user);

/** Each gives pairs of a name and the stages that fit what it says. `list` is the Users list and its evidence. */
const READERS = {
  Users: (_, { entries }) => entries.map(({ user, status }) => [user.name, [status.stage]]),

  async Batches(scene, list) {
    const listed = (await stockOf(scene, list)).batches.flatMap(({ vouchers }) => vouchers);
    return listed
      .filter(({ user }) => user)
      .map(({ name, standing }) => [name, [standing === 'held' ? 'unused' : standing]]);
  },

  async 'Check a code'({ app }, list) {
    const said = [];
    for (const { name } of usersOf(list)) {
      const [reading] = (await lookUp(app.run, { code: name })).readings;
      demand('one-story', reading, `Users lists ${name}, which Check a code does not find`);
      said.push([name, [statusOf(reading, list.evidence).stage]]);
      const finished = FINISHED_VERDICTS.includes(verdictOf(reading, list.evidence));
      if (!reading.user.disabled) said.push([name, finished ? ['finished'] : ['unused', 'in-use']]);
    }
    return said;
  },

  async Print({ app, model }, list) {
    const cards = await readChosenCards(app, usersOf(list));
    for (const card of cards) if (!card.used) model.checkCard(card);
    return cards.map(({ code, used }) => [code, stagesIf(used)]);
  },

  async ticket(scene) {
    const said = [];
    for (const sale of ourBatches(scene).filter(({ counterSale }) => counterSale)) {
      const [code] = sale.codes;
      if (code?.state !== 'confirmed') continue;
      const { kind, card, userId } = await readTicketState(scene.app, sale, code);
      if (kind === 'unused') scene.model.checkCard(card);
      if (kind !== 'dead' || userId) said.push([code.name, [kind === 'dead' ? 'finished' : kind]]);
    }
    return said;
  },

  async 'CSV export'({ app }, list) {
    const csv = await usersCsv(await readChosenUsers(app, usersOf(list)));
    const [header, ...rows] = csv
      .trim()
      .split(/\r?\n/)
      .map((line) => line.replaceAll('"', '').split(','));
    return rows.map((cells) => [cells[0], stagesIf(cells[header.indexOf('Was Used')] === 'yes')]);
  },

  backup: async ({ app }) =>
    (await takeSnapshot(app)).users.map((user) => [user.name, stagesIf(user.wasUsed)]),

  async repair({ app }) {
    const { overdue, unstamped, repriced } = await checkExpiry(app);
    return [
      ...overdue.map(({ name }) => [name, ['finished']]),
      ...unstamped.map(({ user }) => [user.name, ['in-use']]),
      ...repriced.map(({ name }) => [name, ['unused']]),
    ];
  },
};

/** Asks every reader while the router stands still. One stage must fit all that they and the judge say. */
export async function readEveryScreen(scene) {
  const { model, phone, world } = scene;
  await scene.confirm();
  scene.calm();
  const list = await watchUsers(scene);
  const stories = new Map(model.users().map((row) => [row.name, [['judge', model.stagesOf(row, phone)]]]));
  for (const [reader, read] of Object.entries(READERS)) {
    for (const [name, stages] of await read(scene, list)) {
      stories.get(name)?.push([reader, stages]);
      if (stages.length === 1) world.count(`read: ${reader}`, `stage: ${stages[0]}`);
    }
  }
  for (const [name, story] of stories) {
    const fits = story[0][1].some((stage) => story.every(([, stages]) => stages.includes(stage)));
    const isListed = story.some(([reader]) => reader === 'Users');
    demand(
      'one-story',
      fits && isListed,
      `${name} is, ${story.map((said) => `to ${said.join(' ')}`).join('; ')}`,
    );
  }
  for (const { status } of list.entries)
    if (status.finishedBy) world.count(`finished by: ${status.finishedBy}`);
}
