/** Carries no cause: a database's or a validator's message can quote a voucher code. */
export class StorageError extends Error {
  constructor(readonly problem: 'read-failed' | 'write-failed' | 'newer-format' | 'secret-failed') {
    super(problem);
    this.name = 'StorageError';
  }
}

export async function orFail<Result>(
  problem: StorageError['problem'],
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError(problem);
  }
}
