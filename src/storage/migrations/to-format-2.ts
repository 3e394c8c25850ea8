import { eachValue, type Rewrite } from './rewrite';

interface OldBatch {
  validity: number;
  countsSales?: boolean;
}

interface OldUser {
  stage: 'unused' | 'in-use' | 'finished' | 'unreadable';
  timeLeft?: number;
  dataLeft?: number;
}

type OldSnapshotPart = { users: OldUser[] } | { takenAt: number; plans: object[] };

/** It held what was left, and now holds limits and use. A stamp that had passed is judged again at the restore. */
function snapshotUser({ stage, timeLeft, dataLeft, ...user }: OldUser): object {
  return {
    ...user,
    ...(timeLeft !== undefined && { timeLimit: Math.max(1, timeLeft) }),
    ...(dataLeft !== undefined && (dataLeft > 0 ? { dataLimit: dataLeft } : { dataLimit: 1, dataUsed: 1 })),
    wasUsed: stage !== 'unused',
    unreadable: stage === 'unreadable',
  };
}

function snapshotPart(part: OldSnapshotPart): object {
  if ('users' in part) return { users: part.users.map(snapshotUser) };
  return { ...part, loggedAt: part.takenAt, plans: part.plans.map((plan) => ({ ...plan, settings: {} })) };
}

export const toFormat2: readonly Rewrite[] = [
  eachValue('snapshot', snapshotPart),
  // Before a plan could count sales by itself, only one with a validity did.
  eachValue<OldBatch>('batches', (batch) => ({
    ...batch,
    countsSales: batch.countsSales ?? batch.validity > 0,
  })),
];
