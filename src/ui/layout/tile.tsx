import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../text';
import { outlined, raised, space, themedStyles } from '../theme';
import { Row } from '.';

interface Props extends Pick<PressableProps, 'onPress' | 'onLongPress' | 'aria-label' | 'disabled'> {
  title?: string;
  /** Beside the title. */
  accessory?: ReactNode;
  /** Text on a mango tile takes the colour `onMango`. */
  mango?: boolean;
  /** For rows that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Tile({ title, accessory, mango, flush, style, children, ...press }: Props): ReactNode {
  const styles = useStyles();
  const look = [styles.tile, flush ? styles.flush : styles.padded, mango && styles.mango, style];
  const content = (
    <>
      {title !== undefined && (
        <Row wrap style={[styles.top, flush && styles.padded]}>
          <Text kind="heading" color={mango ? 'onMango' : 'ink'} style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </>
  );
  if (!press.onPress) return <View style={look}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...press}
      style={({ pressed }) => [look, raised(pressed), press.disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  // Growing evens out the tiles in a row of a Grid.
  tile: { ...outlined(colors), backgroundColor: colors.surface, flexGrow: 1 },
  padded: { padding: space.md, gap: space.sm },
  flush: { overflow: 'hidden' },
  mango: { backgroundColor: colors.mango, borderColor: colors.mangoEdge },
  disabled: { opacity: 0.75 },
  top: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
}));
