import { useFlashListContext } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  canWait: boolean;
  onFilled: () => void;
  children: ReactNode;
}

const BLANK = <View style={{ height: 80 }} />;

/**
 * The list builds all of its rows without a pause. A row that can wait stays as it was, or blank,
 * and React then brings it up to date a little at a time.
 */
export function ListCell({ canWait, onFilled, children }: Props): ReactNode {
  const list = useFlashListContext();
  const late = useDeferredValue(children, BLANK);
  const caughtUp = canWait && late === children;
  // Its height has changed without the list's knowing.
  useLayoutEffect(() => void (caughtUp && list?.layout()), [caughtUp, list]);
  const filled = late !== BLANK;
  useEffect(() => void (filled && onFilled()), [filled, onFilled]);
  return canWait ? late : children;
}
