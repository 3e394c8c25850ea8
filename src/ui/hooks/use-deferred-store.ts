import { startTransition, useEffect, useState } from 'react';

/**
 * Follows a value outside React, as `useSyncExternalStore` does, but lets React pause while it draws a change.
 * Both functions must keep their identity. Draw only from the result, never from the source itself.
 */
export function useDeferredStore<Value>(
  subscribe: (onChange: () => void) => () => void,
  read: () => Value,
): Value {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const follow = (): void => startTransition(() => setValue(read()));
    follow();
    return subscribe(follow);
  }, [subscribe, read]);
  return value;
}
