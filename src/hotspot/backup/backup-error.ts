export type BackupProblem = 'not-a-backup' | 'damaged' | 'newer' | 'wrong-passphrase' | 'too-large';

/** Carries no cause: a parser's message can quote a voucher code. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
    this.name = 'BackupError';
  }
}

export function orDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged');
  }
}
