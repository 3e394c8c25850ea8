import { useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDirection } from '@/ui/direction';
import { Icon } from '@/ui/icon';
import { themedStyles } from '@/ui/theme';

interface Props {
  testID: string;
  /** Asks for confirmation. Without it the row does not move. */
  onDelete: (() => void) | undefined;
  /** A browser ends a drag with a click, which `wasSwipe` lets the row ignore. */
  children: (wasSwipe: () => boolean) => ReactNode;
}

const TRAVEL = 120;
const SLACK = 10;

/**
 * The row springs back at once, so a list that reuses it for another user never finds it open.
 * That needs one gesture and one value, where the library's Swipeable builds a dozen for every row.
 */
export function SwipeToDelete({ testID, onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const toStart = useDirection() === 'rtl' ? 1 : -1;
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const pulled = (moved: number): number => Math.min(TRAVEL, Math.max(0, toStart * moved));
  const pan = usePanGesture({
    testID,
    enabled: onDelete !== undefined,
    disableReanimated: true,
    activeOffsetX: toStart * SLACK,
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => shift.setValue(toStart * pulled(translationX)),
    onDeactivate({ canceled, translationX }) {
      if (!canceled && pulled(translationX) > TRAVEL / 2) onDelete?.();
      const back = { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' };
      Animated.timing(shift, back).start(() => setSwiping(false));
    },
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.frame}>
        {swiping && (
          <View style={styles.behind}>
            <Icon name="trash-can-outline" color="danger" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          {children(() => swiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: TRAVEL / 3,
    backgroundColor: colors.dangerWash,
  },
}));
