import { memoryDatabase } from '@/platform/database/memory';
import { readWallTime } from '@/routeros/values/wall-time';
import { Storage } from '@/storage/storage';
import { SCRIPTS } from '@simulator/core/paths';
import { connect } from './simulators';

export const wall = (text) => readWallTime(text.slice(0, 10), text.slice(11) || '00:00:00');

/** The name of a sales record, with whichever fields a test cares about. */
export function record({
  date = '2026-03-14',
  time = '14:05:19',
  user = 'k7m3p2',
  price = '4000',
  profile = 'Day-1',
  comment = 'vc-417-03.14.26-kiosk-2',
} = {}) {
  return [date, time, user, price, '10.5.50.23', '02:00:5E:10:20:30', '1d', profile, comment].join('-|-');
}

export const addRecord = (router, fields, row = {}) =>
  router.add(SCRIPTS, { name: record(fields), comment: 'mikhmon', ...row });

let sold = 0;

/** Each under a user name of its own. */
export const addRecords = (router, count, fields = {}) =>
  Array.from({ length: count }, () => addRecord(router, { user: `u${++sold}`, ...fields }));

/** A simulator with no sales, a connection to it, and an empty phone. */
export async function openSite({ protocol = 'rest', ...options } = {}) {
  const connection = await connect(protocol, { site: 'empty', now: '2026-03-20 12:00:00', ...options });
  const database = memoryDatabase();
  return { ...connection, database, storage: await Storage.open(database), routerId: 'cafe' };
}
