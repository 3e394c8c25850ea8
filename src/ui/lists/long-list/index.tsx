import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  Activity,
  startTransition,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform } from 'react-native';
import { ListCell } from './list-cell';

export interface LongListRef {
  scrollToTop(): void;
}

type OwnProps = 'data' | 'drawDistance' | 'maintainVisibleContentPosition' | 'onEndReached';
type Props<Item> = Omit<FlashListProps<Item>, OwnProps> & {
  data: readonly Item[] | undefined;
  ref?: Ref<LongListRef>;
};

/** Each pass over the first rows lays the screen out again, and the list's own step of two needs many. */
const FEW_PASSES = { initialDrawBatchSize: 8 };
/** The list would otherwise hold its old first row in place, and hide a new one above it. */
const FROM_THE_TOP = { disabled: true };
const NONE: never[] = [];
const DRAWN_AHEAD = 150;
/** The list goes through all of its items at every change, so it is given more only as they are scrolled to. */
const FIRST_REACH = 60;
const REACH_GROWTH = 4;

/**
 * A FlashList that costs the same with any number of items, and is safe behind another screen.
 * Hidden in a browser, every row measures nothing and the list would mount them all, so there it is paused.
 */
export function LongList<Item>({ ref, data = NONE, renderItem, ...props }: Props<Item>): ReactNode {
  const paused = !useIsFocused() && Platform.OS === 'web';
  const list = useRef<FlashListRef<Item>>(null);
  const [reach, setReach] = useState(FIRST_REACH);
  const reached = useMemo(() => data.slice(0, reach), [data, reach]);
  /** How many rows have been seen to fit at the top. It starts at none, so that the first rows all wait. */
  const fitting = useRef(0);
  const [filled, setFilled] = useState(false);
  const noteFilled = useCallback(() => startTransition(() => setFilled(true)), []);
  const renderCell = useCallback<ListRenderItem<Item>>(
    (row) => (
      <ListCell
        onFilled={noteFilled}
        canWait={row.index >= fitting.current && !list.current?.getAbsoluteLastScrollOffset()}
      >
        {renderItem?.(row)}
      </ListCell>
    ),
    [renderItem, noteFilled],
  );
  const countFitting = (): void => {
    if (!list.current || data.length === 0 || list.current.getAbsoluteLastScrollOffset() > 0) return;
    fitting.current = Math.max(fitting.current, list.current.computeVisibleIndices().endIndex + 1);
  };
  useImperativeHandle(
    ref,
    () => ({
      scrollToTop() {
        list.current?.scrollToOffset({ offset: 0, animated: false });
        setReach(FIRST_REACH);
      },
    }),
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
        data={reached}
        renderItem={renderCell}
        onCommitLayoutEffect={countFitting}
        overrideProps={FEW_PASSES}
        drawDistance={filled ? DRAWN_AHEAD : 0}
        maintainVisibleContentPosition={FROM_THE_TOP}
        onEndReachedThreshold={2}
        onEndReached={() => reach < data.length && setReach(reach * REACH_GROWTH)}
      />
    </Activity>
  );
}
