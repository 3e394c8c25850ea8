import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDirection } from '@/ui/direction';
import { Icon } from '@/ui/icon';
import { themedStyles } from '@/ui/theme';

interface Props {
  /** Asks for confirmation. Without it the row does not move. */
  onDelete: (() => void) | undefined;
  /** A browser ends a drag with a click, which `wasSwipe` lets the row ignore. */
  children: (wasSwipe: () => boolean) => ReactNode;
}

/** The row springs back at once, so a list that reuses it for another user never finds it open. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const rightToLeft = useDirection() === 'rtl';
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  const behind = (): ReactNode => (
    <View style={styles.behind}>
      <Icon name="trash-can-outline" color="danger" />
    </View>
  );
  return (
    <Swipeable
      ref={row}
      enabled={onDelete !== undefined}
      {...(rightToLeft ? { renderLeftActions: behind } : { renderRightActions: behind })}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onDelete?.();
      }}
    >
      {children(() => swiping.current)}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: { width: 120, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.dangerWash },
}));
