import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

export interface LongListRef {
  scrollToTop(): void;
}

type Props<Item> = Omit<FlashListProps<Item>, 'onLoad' | 'drawDistance'> & { ref?: Ref<LongListRef> };

/** Each pass over the first rows lays the screen out again, and the list's own step of two needs many. */
const FEW_PASSES = { initialDrawBatchSize: 6 };
/** Every row drawn out of view is drawn again at each search key. */
const DRAWN_AHEAD = 150;

/**
 * A FlashList that shows its first rows before it draws those out of view, and is safe behind another screen.
 * Hidden in a browser, every row measures nothing and the list would mount them all, so there it is paused.
 */
export function LongList<Item>({ ref, ...props }: Props<Item>): ReactNode {
  const paused = !useIsFocused() && Platform.OS === 'web';
  const list = useRef<FlashListRef<Item>>(null);
  const [painted, setPainted] = useState(false);
  useImperativeHandle(
    ref,
    () => ({ scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }) }),
    [],
  );
  useEffect(() => {
    if (Platform.OS !== 'web' || paused) return;
    // A scroll that ended while the list was hidden was reported as being at the top.
    (list.current?.getScrollableNode() as HTMLElement | undefined)?.dispatchEvent(new Event('scroll'));
  }, [paused]);
  return (
    <Activity mode={paused ? 'hidden' : 'visible'}>
      <FlashList
        {...props}
        ref={list}
        overrideProps={FEW_PASSES}
        drawDistance={painted ? DRAWN_AHEAD : 0}
        onLoad={() => setPainted(true)}
      />
    </Activity>
  );
}
