import { oneAtATime } from '@/lib/one-at-a-time';
import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { terminalLine } from '@/routeros/terminal';
import { drop, put } from '@/storage/table';
import { routerChanges, type KeptChange } from '@/storage/tables/router-changes';
import type { RouterTarget } from '../router-target';
import {
  dueStep,
  sameRow,
  sameValues,
  takeStep,
  withSecret,
  type DueStep,
  type Step,
  type Wish,
} from './step';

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

export const undoOf = (taken: readonly Step[]): Step[] =>
  taken.map((step) => ({ ...step, before: step.after ?? {}, after: step.before })).reverse();

/** Our rows go. Another's row is put back only while it holds what we wrote: a later edit is its owner's. */
export async function planUndo(
  run: Run,
  { job, steps: taken }: Pick<KeptChange, 'job' | 'steps'>,
): Promise<Change> {
  const { steps } = await planChange(run, job, undoOf(taken));
  const untouched = (step: Step): boolean =>
    !step.after || taken.some((old) => sameRow(old, step) && sameValues(old.after, step.before));
  return { job, steps: steps.filter(untouched), undoes: true };
}

/** What is left of a change, or of its undoing, that was cut off. */
export function planRest(run: Run, kept: KeptChange): Promise<Change> {
  return kept.state === 'undoing' ? planUndo(run, kept) : planChange(run, kept.job, kept.steps);
}

/** Too short for a router to take, so that it is replaced. */
const PLACEHOLDER = 'CHANGE';

export const scriptOf = ({ steps, undoes }: Change): string[] =>
  steps.map((step) => terminalLine(withSecret(step, undoes ? '' : PLACEHOLDER)));

/** A row that we added stays ours to remove, whatever is done to it later. */
export function withSteps(earlier: readonly Step[], steps: readonly Step[]): Step[] {
  const updated = earlier.map((old) => {
    const step = steps.find((each) => sameRow(each, old));
    if (!step) return old;
    const before = old.before && { ...old.before, ...step.before };
    return { ...step, before, after: step.after && { ...old.after, ...step.after } };
  });
  return [...updated, ...steps.filter((step) => !earlier.some((old) => sameRow(old, step)))];
}

export function keepChange(
  { storage, routerId }: RouterTarget,
  job: Change['job'],
  kept: KeptChange | undefined,
): Promise<void> {
  const place = { routerId, id: job };
  return storage.save([kept?.steps.length ? put(routerChanges, place, kept) : drop(routerChanges, place)]);
}

/** Whether the row is still as the preview had it. */
export const isAsShown = ({ steps }: Change, step: Step): boolean =>
  steps.some((shown) => sameRow(shown, step) && sameValues(shown.before, step.before));

/** What goes with the steps. */
export interface Course {
  /** For those that set one. */
  password?: string;
  beforeSteps?: (steps: Step[]) => Promise<void>;
  /** The change counts as unfinished until this is through. */
  afterSteps?: () => Promise<void>;
  /** The router turned down a step that the rest can do without. */
  onRefused?: (step: Step) => void;
}

async function apply(target: RouterTarget, change: Change, course: Course): Promise<ChangeOutcome> {
  const { run, storage, routerId } = target;
  const { job, undoes } = change;
  const due = await dueSteps(run, change.steps);
  const steps = due.map(({ step }) => step);
  if (!steps.every((step) => isAsShown(change, step)))
    return { kind: 'changed', change: { ...change, steps } };

  const keep = (kept: KeptChange | undefined): Promise<void> => keepChange(target, job, kept);
  const earlier = storage.get(routerChanges, { routerId, id: job });
  const record = { job, at: Date.now(), steps: withSteps(earlier?.steps ?? [], undoes ? [] : steps) };

  // Saved before the first write, so that nothing on the router is ever without its undo.
  await keep({ ...record, state: undoes ? 'undoing' : 'applying' });
  await course.beforeSteps?.(steps);
  for (const each of due) {
    await takeStep(run, each, course.password).catch(async (error: unknown) => {
      if (each.step.optional && failedWith(error, 'refused')) return course.onRefused?.(each.step);
      if (each === due[0] && !outcomeUnknown(error)) await keep(earlier);
      throw error;
    });
  }
  await course.afterSteps?.();
  await keep(undoes ? undefined : { ...record, state: 'applied' });
  return { kind: 'done' };
}

const inTurn = oneAtATime();

/** Takes the steps that are still due. After a failure, the same change can be applied again. */
export function applyChange(
  target: RouterTarget,
  change: Change,
  course: Course = {},
): Promise<ChangeOutcome> {
  return inTurn(() => apply(target, change, course));
}
