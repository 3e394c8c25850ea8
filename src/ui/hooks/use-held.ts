import { useState } from 'react';
import type { ViewProps } from 'react-native';

type TouchProps = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** The value as it was when a finger came down on the view that takes these props, until the finger lifts. */
export function useHeld<Value>(value: Value): [Value, TouchProps] {
  const [held, setHeld] = useState<{ value: Value }>();
  const release = (): void => setHeld(undefined);
  return [
    held ? held.value : value,
    { onTouchStart: () => setHeld(held ?? { value }), onTouchEnd: release, onTouchCancel: release },
  ];
}
