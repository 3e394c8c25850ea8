import { clockSettings, readClock } from '@/routeros/menus/clock';
import { log } from '@/routeros/menus/log';
import { scheduler } from '@/routeros/menus/scheduler';
import { sessions } from '@/routeros/menus/sessions';
import { DAY } from '@/routeros/values/duration';
import { idNumber } from '@/routeros/values/scalars';
import { writeWallTime } from '@/routeros/values/wall-time';
import { LATE_ENTRY, LOGGING, NAME } from './throwaways';
import { before, hasMenu, rawRow, type Probes, type Trial } from './trial';

/** As text it comes after `*10`, and as a number before. */
const PIVOT = '*F';

const readLog = ({ run }: Trial): ReturnType<typeof log.list> => log.list(run, undefined, { long: true });

export const SYSTEM_PROBES: Probes = {
  async health(trial) {
    const [row] = await trial.run({ menu: '/system/health', verb: 'print' });
    if (!row) return 'none';
    // RouterOS 6 has one record either way.
    return before(trial, 7, 0) ? undefined : row.name ? 'rows' : 'flat';
  },
  async oldDeviceMode(trial) {
    if (!before(trial, 7, 17)) return undefined;
    return (await hasMenu(trial.run, '/system/device-mode')) ? 'some-features' : 'no-menu';
  },
  async oldIpv6(trial) {
    if (!before(trial, 7, 0)) return undefined;
    return (await hasMenu(trial.run, '/ipv6/settings')) ? 'present' : 'no-menu';
  },
  async activeIds({ run }) {
    const [session] = await run({ menu: sessions.path, verb: 'print', fields: ['.id', 'address'] });
    if (!session?.['.id'] || !session.address) return undefined;
    const address = session.address.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
    return idNumber(session['.id']) === address ? 'address' : 'counter';
  },
  async schedulerBeforeStartDate({ run }) {
    const [now, { dateStyle }] = await Promise.all([readClock(run), clockSettings.only(run)]);
    if (now === undefined) return undefined;
    const [date = ''] = writeWallTime(now + 400 * DAY, dateStyle).split(' ');
    const id = await scheduler.add(run, {
      name: LATE_ENTRY,
      interval: '1h',
      'start-date': date,
      policy: 'read',
    });
    const next = (await rawRow(run, scheduler.path, id, 'next-run'))?.['next-run'];
    return next ? (next.toLowerCase().includes(date) ? 'idle' : 'runs') : undefined;
  },
  async logTimes(trial) {
    // Outside these versions the form is known.
    const time =
      before(trial, 7, 10) || !before(trial, 7, 24) ? undefined : (await readLog(trial)).at(-1)?.time;
    return time ? (time.includes(' ') ? 'full' : 'short') : undefined;
  },
  async logoutAccountTopic(trial) {
    const logout = (await readLog(trial)).findLast(
      ({ topics, message }) => topics.includes('hotspot') && message.includes('): logged out'),
    );
    return logout?.topics.includes('account');
  },
  async logIdComparison(trial) {
    const line = (await readLog(trial)).findLast(({ id }) => idNumber(id) > idNumber(PIVOT) && id < PIVOT);
    if (!line) return undefined;
    const holds = async (operator: string): Promise<boolean> => {
      const narrow = [`${operator}.id=${PIVOT}`];
      return (
        (await trial.run({ menu: log.path, verb: 'print', ids: [line.id], fields: ['.id'], narrow })).length >
        0
      );
    };
    const [later, earlier] = [await holds('>'), await holds('<')];
    return later === earlier ? undefined : later ? 'numbers' : 'text';
  },
  async secondLoggingRule(trial) {
    const { run } = trial;
    const message = `${NAME} ${Date.now()}`;
    await run({ menu: LOGGING, verb: 'add', args: { topics: 'script,info', prefix: NAME } });
    await run({ menu: log.path, verb: 'info', args: { message } });
    const { length } = (await readLog(trial)).filter((line) => line.message.endsWith(message));
    return length === 1 ? 'once' : length === 2 ? 'twice' : undefined;
  },
};
