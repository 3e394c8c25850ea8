import { useLayoutEffect, useRef, useState } from 'react';

/** A function that never changes, and gives the value last drawn. For handlers that must not cause a redraw. */
export function useCurrent<Value>(value: Value): () => Value {
  const current = useRef(value);
  useLayoutEffect(() => void (current.current = value));
  return useState(() => () => current.current)[0];
}
