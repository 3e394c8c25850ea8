import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

export interface LongListRef {
  scrollToTop(): void;
}

type Props<Item> = Omit<FlashListProps<Item>, 'initialScrollIndex'> & { ref?: Ref<LongListRef> };

/**
 * A FlashList that is safe behind another screen. Hidden in a browser, every row measures nothing and the
 * list would mount them all, so there it is taken down and later put back at the same row.
 */
export function LongList<Item>({ ref, ...props }: Props<Item>): ReactNode {
  const focused = useIsFocused();
  const list = useRef<FlashListRef<Item>>(null);
  const firstRow = useRef(0);
  useImperativeHandle(
    ref,
    () => ({ scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }) }),
    [],
  );
  if (Platform.OS !== 'web') return <FlashList {...props} ref={list} />;
  if (!focused) return null;
  const startAt = Math.min(firstRow.current, (props.data?.length ?? 0) - 1);
  return (
    <FlashList
      {...props}
      ref={list}
      initialScrollIndex={startAt > 0 ? startAt : undefined}
      onScroll={(event) => {
        firstRow.current = list.current?.getFirstVisibleIndex() ?? 0;
        props.onScroll?.(event);
      }}
    />
  );
}
