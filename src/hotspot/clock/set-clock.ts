import type { Run } from '@/routeros/command';
import { clockSettings } from '@/routeros/menus/clock';
import { writeWallTime } from '@/routeros/values/wall-time';

/**
 * Sets the date and the time in separate commands: given both, a router applies the old date's summer time to the
 * new one. The date is looked at again, since midnight or a new offset may have come between. `phoneTime` is in milliseconds.
 */
export async function setClock(run: Run, phoneTime: number): Promise<void> {
  const startedAt = performance.now();
  for (const part of ['date', 'time', 'date'] as const) {
    const { now = 0, zoneOffset = 0, dateStyle } = await clockSettings.only(run);
    const right = Math.round((phoneTime + performance.now() - startedAt) / 1000) + zoneOffset;
    const [shown, wanted] = [now, right].map(
      (at) => writeWallTime(at, dateStyle).split(' ')[part === 'date' ? 0 : 1],
    );
    if (wanted && wanted !== shown)
      await run({ menu: clockSettings.path, verb: 'set', args: { [part]: wanted } });
  }
}
