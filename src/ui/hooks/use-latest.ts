import { startTransition, useEffect, useState } from 'react';

/** The result of the latest work, with the earlier one kept until it is ready. Pass a memoised promise. */
export function useLatest<Result>(work: Promise<Result> | undefined): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    let current = true;
    void work?.then((value) => current && startTransition(() => setResult(value)));
    return () => void (current = false);
  }, [work]);
  return result;
}
