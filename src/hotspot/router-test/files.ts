import type { Row } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { awaitScriptEffect } from '@/routeros/menus/stored-scripts';
import { FILE, FILES, NAME } from './throwaways';
import { accepts, before, type Probes, type Trial } from './trial';

/** The most that every version takes. */
const SAFE_BYTES = 4095;
const LOOKS = 12;

/** Rows and sizes lag behind a write by seconds. Undefined when the file never gets there. */
async function awaitFile({ run }: Trial, isReady: (file: Row) => boolean): Promise<Row | undefined> {
  const print = { menu: FILES, verb: 'print', where: { name: FILE }, fields: ['.id', 'size', 'contents'] };
  let file: Row | undefined;
  const shown = await awaitScriptEffect(LOOKS, async () => {
    [file] = await run(print);
    return file !== undefined && isReady(file);
  });
  return shown ? file : undefined;
}

const add = ({ run }: Trial, contents: string): Promise<unknown> =>
  run({ menu: FILES, verb: 'add', args: { name: FILE, contents } });

async function write(trial: Trial, contents: string): Promise<void> {
  const { run } = trial;
  const [known] = await run({ menu: FILES, verb: 'print', where: { name: FILE }, fields: ['.id'] });
  // Before 7.9 only a listing can be saved as a new file.
  if (!known)
    await (before(trial, 7, 9) ? run({ menu: FILES, verb: 'print', args: { file: NAME } }) : add(trial, ''));
  const id = (known ?? (await awaitFile(trial, () => true)))?.['.id'];
  if (id) await run({ menu: FILES, verb: 'set', ids: [id], args: { contents } });
}

export async function keepsFile(trial: Trial): Promise<boolean> {
  const contents = ''.padEnd(SAFE_BYTES, '<p class="a">$(b) & c</p>\n');
  await write(trial, contents);
  return (await awaitFile(trial, (file) => file.contents === contents)) !== undefined;
}

async function holdsOneByte(trial: Trial): Promise<boolean> {
  await write(trial, 'a');
  return (await awaitFile(trial, ({ size }) => size === '1')) !== undefined;
}

export const FILE_PROBES: Probes = {
  async fileWithoutFtp(trial) {
    if (!trial.policies || trial.policies.includes('ftp')) return undefined;
    try {
      return (await holdsOneByte(trial)) ? 'allowed' : undefined;
    } catch (error) {
      if (failedWith(error, 'forbidden')) return 'refused';
      throw error;
    }
  },
  async largeOldFile(trial) {
    if (!before(trial, 7, 14) || !(await holdsOneByte(trial))) return undefined;
    if (!(await accepts(write(trial, 'a'.repeat(5000))))) return 'refused';
    const size = (await awaitFile(trial, (file) => file.size !== '1'))?.size;
    return size === '5000' ? 'stored' : Number(size) <= SAFE_BYTES ? 'cut' : undefined;
  },
  async fileOnTakenName(trial) {
    if (before(trial, 7, 9) || !(await holdsOneByte(trial))) return undefined;
    if (!(await accepts(add(trial, 'bb')))) return 'refused';
    return (await awaitFile(trial, ({ size }) => size === '2')) && 'overwrites';
  },
};
