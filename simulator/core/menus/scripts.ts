import { granted, requirePolicy, SCRIPT_POLICIES } from '../accounts';
import { checkSchedulerSave } from '../device-mode';
import * as field from '../fields';
import type { Caller, Machine } from '../machine';
import type { Command, Field, Menu } from '../menu';
import { SCHEDULER, SCRIPTS } from '../paths';
import { rowAt } from '../rows';
import { nextRun } from '../scheduler';
import { runAs, runUnattended } from '../scripts';
import { toId, type Changes, type Row } from '../table';
import { toBytes } from '../text';
import { parseWall, timeOfDay } from '../time';
import { Trap } from '../trap';

const MAX_SCRIPT_BYTES = 65_536;

const source: Field = (value) => {
  if (value.length > 4096 && toBytes(value).length > MAX_SCRIPT_BYTES)
    throw new Trap('failure: script is too long');
  return value;
};

const startDate: Field = (value, name, machine) => {
  const wall = parseWall(value);
  if (wall === undefined) throw field.invalid(name);
  return machine.date(wall);
};

/** Nobody gives a script a policy that they lack, or edits one that has it. */
function checkPolicies(changes: Changes, row: Row | undefined, caller: Caller): void {
  const beyond = (list?: string): boolean =>
    [...granted(list)].some((policy) => !caller.policies.has(policy));
  if (beyond(row?.policy)) throw new Trap("failure: user's policy does not allow to edit this script");
  if (beyond(changes.policy))
    throw new Trap("failure: user's policy does not allow to set such script policy");
  if (row) return;
  changes.policy ??= SCRIPT_POLICIES.filter((policy) => caller.policies.has(policy)).join(',');
  if (!changes.owner || !caller.policies.has('policy')) changes.owner = caller.name;
}

function executeCommand(machine: Machine): Command {
  return {
    parameters: machine.atLeast(7, 8) ? ['script', 'as-string'] : ['script'],
    run(_, { args }, caller) {
      if (args.script === undefined) throw new Trap('missing =script=');
      source(args.script, 'script', machine);
      if (!('as-string' in args)) {
        runUnattended(machine, caller, args.script);
        return { rows: [], ret: toId(machine.nextJob++) };
      }
      const { output, error } = runAs(machine, caller, args.script);
      const last = error ?? (machine.quirks.outputEndsWithLineBreak ? '' : undefined);
      return { rows: [], ret: (last === undefined ? output : [...output, last]).join('\r\n') };
    },
  };
}

const scripts: Menu = {
  noun: 'script',
  duplicate: 'failure: item with such name already exists',
  fields: {
    name: field.requiredText,
    source,
    owner: field.text,
    policy: field.listOf(SCRIPT_POLICIES),
    'dont-require-permissions': field.flag,
    comment: field.optionalText,
  },
  readOnly: ['run-count', 'invalid', 'last-started'],
  defaults: { source: '', 'dont-require-permissions': 'false', 'run-count': '0', invalid: 'false' },
  beforeSave: (_, changes, row, caller) => checkPolicies(changes, row, caller),
  commands: {
    run: {
      parameters: ['.id', 'number'],
      run(machine, { args }, caller) {
        const script = rowAt(machine, SCRIPTS, args['.id'] ?? args.number ?? '');
        const policies = granted(script.policy);
        if (script['dont-require-permissions'] !== 'true')
          policies.forEach((policy) => requirePolicy(caller, policy));
        const runs = String(Number(script['run-count']) + 1);
        machine.table(SCRIPTS).update(script, { 'run-count': runs, 'last-started': machine.dateTime() });
        const { error } = runAs(machine, { name: caller.name, policies }, script.source ?? '');
        if (error) throw new Trap(error);
        return undefined;
      },
    },
  },
};

const scheduler: Menu = {
  noun: 'scheduled script',
  duplicate: 'failure: item with this name already exists',
  fields: {
    name: field.requiredText,
    'on-event': source,
    interval: field.duration,
    'start-date': startDate,
    'start-time': field.or('startup', field.matching(/^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/)),
    policy: field.listOf(SCRIPT_POLICIES),
    ...field.common,
  },
  readOnly: ['owner', 'run-count', 'next-run'],
  defaults: { 'on-event': '', interval: '0s', 'run-count': '0', disabled: 'false' },
  view(machine, row) {
    const wait = nextRun(machine, row, machine.elapsed) - machine.elapsed;
    return wait < Infinity ? { ...row, 'next-run': machine.dateTime(machine.wall + wait) } : row;
  },
  beforeSave(machine, changes, row, caller) {
    checkSchedulerSave(machine, !row || changes.disabled === 'false');
    if (machine.quirks.schedulerWithoutPolicyRight === 'refused') requirePolicy(caller, 'policy');
    checkPolicies(changes, row, caller);
    if (row) return;
    changes['start-date'] ??= machine.date();
    changes['start-time'] ??= timeOfDay(machine.wall);
  },
  afterSave(machine, row, before) {
    const early = !machine.atLeast(7, 0) && machine.quirks.oldTimer === 'at-once';
    if (early && !before && row.interval !== '0s') machine.earlyTimers.set(row, machine.elapsed);
  },
};

export function scriptMenus(machine: Machine): Record<string, Menu> {
  const hasExecute = machine.atLeast(7, 8) || machine.quirks.oldExecute === 'unknown-parameter';
  return {
    '': { commands: hasExecute ? { execute: executeCommand(machine) } : {} },
    [SCRIPTS]: scripts,
    [SCHEDULER]: scheduler,
  };
}
