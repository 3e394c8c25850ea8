import { randomId } from '@/platform/random';
import { failedWith } from '@/routeros/failure';
import { awaitScriptEffect, storedScripts } from '@/routeros/menus/stored-scripts';
import { users } from '@/routeros/menus/users';
import { NAME } from './throwaways';
import { accepts, before, type Probes, type Trial } from './trial';

const LOOKS = 6;
const OWN_USER = `[/ip hotspot user find where name="${NAME}"]`;

/**
 * What a script makes of an expression: its text, `error`, or undefined when the script never ran.
 * The answer comes back in the throwaway user's comment, since RouterOS 6 returns no output.
 */
async function ask({ run, userId }: Trial, expression: string): Promise<string | undefined> {
  const tag = `said-${randomId()}-`;
  const source = `:local Said "error";:do {:set Said [:tostr ${expression}]} on-error={};/ip hotspot user set ${OWN_USER} comment=("${tag}" . $Said)`;
  const id = await storedScripts.add(run, { name: NAME, policy: 'read,write', source });
  let comment = '';
  const answered = async (): Promise<boolean> =>
    (comment = (await users.get(run, userId))?.comment ?? '').startsWith(tag);
  const ran = await accepts(run({ menu: storedScripts.path, verb: 'run', ids: [id] }, { long: true }));
  const shown = ran && (await awaitScriptEffect(LOOKS, answered));
  await storedScripts.remove(run, id);
  return shown ? comment.slice(tag.length) : undefined;
}

/** Any third answer is one that the simulator does not know. */
const either =
  (expression: string, off: string, on: string) =>
  async (trial: Trial): Promise<boolean | undefined> => {
    const answer = await ask(trial, expression);
    return answer === on || (answer === off ? false : undefined);
  };

const putOne = ({ run }: Trial): ReturnType<Trial['run']> =>
  run({ menu: '', verb: 'execute', args: { script: ':put 1', 'as-string': '' } });

export const SCRIPT_PROBES: Probes = {
  strictPick: either('[:pick "abc" 1 9]', 'bc', 'error'),
  countsCharacters: either('[:len ("\\C3\\A9")]', '2', '1'),
  unsetIsEmptyText: either(`[:typeof [/ip hotspot user get ${OWN_USER} email]]`, 'nil', 'str'),
  async lenientGet(trial) {
    const several = `[/ip hotspot user find where profile="${NAME}"]`;
    if (!(Number(await ask(trial, `[:len ${several}]`)) > 1)) return undefined;
    return either(`[/ip hotspot user get ${several} profile]`, 'error', NAME)(trial);
  },
  async looseWhere(trial) {
    await users.set(trial.run, trial.userId, { comment: '123' });
    return either(`[:len [/ip hotspot user find where name="${NAME}" and comment=0123]]`, '0', '1')(trial);
  },
  async refusesEscapedQuestionMark(trial) {
    if ((await ask(trial, '("\\3F")')) !== '?') return undefined;
    return (await ask(trial, '("\\?")')) !== '?';
  },
  async invalidUtf8(trial) {
    const answer = trial.protocol === 'rest' ? await ask(trial, '("\\E4\\EE")') : undefined;
    return answer?.includes('\ufffd') ? 'raw' : answer === '\u00e4\u00ee' ? 'escaped' : undefined;
  },
  async outputEndsWithLineBreak(trial) {
    const output = before(trial, 7, 8) ? undefined : (await putOne(trial))[0]?.ret;
    return output?.trim() === '1' ? output !== '1' : undefined;
  },
  async oldExecute(trial) {
    if (!before(trial, 7, 8)) return undefined;
    return putOne(trial).then(
      () => undefined,
      (error: unknown) => {
        if (!failedWith(error, 'unsupported')) throw error;
        return error.message.includes('unknown parameter') ? 'unknown-parameter' : 'no-such-command';
      },
    );
  },
};
