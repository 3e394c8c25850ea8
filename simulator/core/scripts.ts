import { runScript, ScriptError, type ScriptHost, type ScriptResult } from '../scripting';
import { requirePolicy, SCRIPT_POLICIES } from './accounts';
import { execute } from './commands';
import { writeLog } from './log';
import type { Caller, Machine } from './machine';
import { readRecord, rowAt, viewer } from './rows';
import type { Row } from './table';
import { Trap } from './trap';

const REDUCED_HOOK_POLICIES = ['ftp', 'reboot', 'read', 'write', 'test', 'romon'];

class PowerCut extends Error {}

function asScriptError<T>(action: () => T): T {
  try {
    return action();
  } catch (error) {
    throw error instanceof Trap ? new ScriptError(error.message) : error;
  }
}

function hostFor(machine: Machine, caller: Caller): ScriptHost {
  const { boots } = machine;
  const run = (menu: string, verb: string, args: Row): string =>
    asScriptError(() => execute(machine, { menu, verb, args }, caller).ret ?? '');
  const read = <T>(action: () => T): T =>
    asScriptError(() => {
      requirePolicy(caller, 'read');
      return action();
    });
  return {
    properties(path) {
      const menu = machine.menus.get(path);
      return (
        menu && [
          ...Object.keys(menu.fields ?? {}),
          ...(menu.readOnly ?? []),
          ...(menu.ordered ? ['place-before'] : []),
        ]
      );
    },
    rows: (menu) =>
      read(() => {
        // A search is charged as one field of every row that it reads.
        machine.journal.fieldsPrinted += machine.table(menu).size;
        return machine
          .table(menu)
          .all()
          .map(viewer(machine, menu, caller));
      }),
    get: (menu, id = '') =>
      read(() => {
        machine.journal.fieldsPrinted++;
        return readRecord(machine, menu) ?? viewer(machine, menu, caller)(rowAt(machine, menu, id));
      }),
    add: (menu, values) => run(menu, 'add', values),
    set: (menu, id, values) => void run(menu, 'set', id === undefined ? values : { ...values, '.id': id }),
    remove: (menu, id) => void run(menu, 'remove', { '.id': id }),
    log: (level, message) => writeLog(machine, `script,${level}`, message),
    beforeStatement() {
      if (machine.boots === boots) machine.beforeStatement?.();
      if (machine.boots !== boots) throw new PowerCut();
    },
  };
}

export function runAs(
  machine: Machine,
  caller: Omit<Caller, 'via'>,
  source: string,
  variables: Row = {},
): ScriptResult {
  try {
    return runScript(source, hostFor(machine, { ...caller, via: 'script' }), variables, machine.quirks);
  } catch (error) {
    if (error instanceof PowerCut) return { output: [] };
    throw error;
  }
}

/** Nobody waits for a hook or a scheduler entry, so its errors go to the log. */
export function runUnattended(
  machine: Machine,
  caller: Omit<Caller, 'via'>,
  source: string | undefined,
  variables?: Row,
): void {
  const error = source && runAs(machine, caller, source, variables).error;
  if (error) writeLog(machine, 'script,error', `script error: ${error}`);
}

export function runHook(machine: Machine, source: string | undefined, variables: Row): void {
  const policies = machine.quirks.hookRights === 'full' ? SCRIPT_POLICIES : REDUCED_HOOK_POLICIES;
  runUnattended(machine, { name: '*sys', policies: new Set(policies) }, source, variables);
}
