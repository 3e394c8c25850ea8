import { oneAtATime } from '@/lib/one-at-a-time';
import type { Run } from '@/routeros/command';
import { outcomeUnknown } from '@/routeros/failure';
import { terminalLine } from '@/routeros/terminal';
import { drop, put } from '@/storage/table';
import { routerChanges, type KeptChange } from '@/storage/tables/router-changes';
import type { RouterTarget } from '../router-target';
import { dueStep, sameRow, sameValues, takeStep, type DueStep, type Step, type Wish } from './step';

/** A list of rows that is at once the preview, the work, the undo and a script for the terminal. */
export interface Change {
  job: KeptChange['job'];
  /** Only what the router lacks, in order. */
  steps: Step[];
  undoes: boolean;
}

/** `changed`: the router is no longer as the preview showed it. Nothing was done, and `change` is the new preview. */
export type ChangeOutcome = { kind: 'done' } | { kind: 'changed'; change: Change };

async function dueSteps(run: Run, wishes: readonly Wish[]): Promise<DueStep[]> {
  return (await Promise.all(wishes.map((wish) => dueStep(run, wish)))).filter((due) => due !== undefined);
}

export async function planChange(run: Run, job: Change['job'], wishes: readonly Wish[]): Promise<Change> {
  return { job, steps: (await dueSteps(run, wishes)).map(({ step }) => step), undoes: false };
}

/** Our rows go. Another's row is put back only while it holds what we wrote: a later edit is its owner's. */
export async function planUndo(run: Run, { job, steps: taken }: KeptChange): Promise<Change> {
  const wishes = taken.map((step) => ({ ...step, after: step.before })).reverse();
  const { steps } = await planChange(run, job, wishes);
  const untouched = (step: Step): boolean =>
    !step.after || taken.some((old) => sameRow(old, step) && sameValues(old.after, step.before));
  return { job, steps: steps.filter(untouched), undoes: true };
}

/** What is left of a change, or of its undoing, that was cut off. */
export function planRest(run: Run, kept: KeptChange): Promise<Change> {
  return kept.state === 'undoing' ? planUndo(run, kept) : planChange(run, kept.job, kept.steps);
}

export const scriptOf = ({ steps }: Change): string[] => steps.map(terminalLine);

/** A row that we added stays ours to remove, whatever is done to it later. */
function withSteps(earlier: readonly Step[], steps: readonly Step[]): Step[] {
  const updated = earlier.map((old) => {
    const step = steps.find((each) => sameRow(each, old));
    if (!step) return old;
    const before = old.before && { ...old.before, ...step.before };
    return { ...step, before, after: step.after && { ...old.after, ...step.after } };
  });
  return [...updated, ...steps.filter((step) => !earlier.some((old) => sameRow(old, step)))];
}

async function apply({ run, storage, routerId }: RouterTarget, change: Change): Promise<ChangeOutcome> {
  const { job, undoes } = change;
  const due = await dueSteps(run, change.steps);
  const steps = due.map(({ step }) => step);
  const wasShown = (step: Step): boolean =>
    change.steps.some((shown) => sameRow(shown, step) && sameValues(shown.before, step.before));
  if (!steps.every(wasShown)) return { kind: 'changed', change: { ...change, steps } };

  const place = { routerId, id: job };
  const keep = (kept: KeptChange | undefined): Promise<void> =>
    storage.save([kept?.steps.length ? put(routerChanges, place, kept) : drop(routerChanges, place)]);
  const earlier = storage.get(routerChanges, place);
  const record = { job, at: Date.now(), steps: withSteps(earlier?.steps ?? [], undoes ? [] : steps) };

  // Saved before the first write, so that nothing on the router is ever without its undo.
  await keep({ ...record, state: undoes ? 'undoing' : 'applying' });
  for (const each of due) {
    await takeStep(run, each).catch(async (error: unknown) => {
      if (each === due[0] && !outcomeUnknown(error)) await keep(earlier);
      throw error;
    });
  }
  await keep(undoes ? undefined : { ...record, state: 'applied' });
  return { kind: 'done' };
}

const inTurn = oneAtATime();

/** Takes the steps that are still due. After a failure, the same change can be applied again. */
export function applyChange(target: RouterTarget, change: Change): Promise<ChangeOutcome> {
  return inTurn(() => apply(target, change));
}
