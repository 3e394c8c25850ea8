import { useState, type ReactNode } from 'react';
import { PanResponder, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/ui/controls/icon';
import { useCurrent } from '@/ui/hooks/use-current';
import { themedStyles } from '@/ui/theme';
import { useDirection } from '@/ui/theme/direction';

interface Props {
  /** Asks for confirmation. Without it the row does not move. */
  onDelete: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const TRAVEL = 120;
const SLACK = 10;

/**
 * The row goes back at once, so a list that reuses it for another user never finds it open.
 * Until a finger moves it is one plain view, where a gesture handler for each row would cost more than the row.
 */
export function SwipeToDelete({ onDelete, style, children }: Props): ReactNode {
  const styles = useStyles();
  const toStart = useDirection() === 'rtl' ? 1 : -1;
  const [pulled, setPulled] = useState<number>();
  const current = useCurrent({ onDelete, toStart });
  const [pan] = useState(() => {
    // `dx` starts again from nothing once the row has taken the gesture.
    let earlier = 0;
    const along = (dx: number): number => Math.min(TRAVEL, Math.max(0, current().toStart * (earlier + dx)));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => {
        earlier = dx;
        return current().onDelete !== undefined && along(0) > Math.max(SLACK, Math.abs(dy));
      },
      onPanResponderGrant: () => setPulled(along(0)),
      onPanResponderMove: (_, { dx }) => setPulled(along(dx)),
      onPanResponderRelease(_, { dx }) {
        setPulled(undefined);
        if (along(dx) > TRAVEL / 2) current().onDelete?.();
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => setPulled(undefined),
    });
  });
  const moved = pulled !== undefined && { transform: [{ translateX: toStart * pulled }] };
  return (
    <View {...pan.panHandlers} style={[style, styles.row, moved]}>
      {children}
      {moved && (
        // It covers the row, since a browser would end the drag with a click on whatever is under it.
        <View style={StyleSheet.absoluteFill}>
          <View style={styles.beyondTheEnd}>
            <Icon name="trash-can-outline" color="danger" />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // A browser would otherwise take the drag for a scroll, or for selecting text.
  row: Platform.OS === 'web' ? ({ touchAction: 'pan-y', userSelect: 'none' } as ViewStyle) : {},
  beyondTheEnd: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: '100%',
    width: TRAVEL,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerWash,
  },
}));
