import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from '../theme';
import { useFontScale } from '../theme/text-size';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

// Styles made ahead cost a browser far less than those written at each drawing.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  wrapping: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
  single: { flexDirection: 'row', alignItems: 'center', flexWrap: 'nowrap' },
});

export function Column({ gap = 'md', grow, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  const row = wrap ? styles.wrapping : styles.single;
  return <View {...rest} style={[row, gaps[gap], grow && styles.grow, style]} />;
}

/** Equal cells side by side, as many as fit at `cellWidth` and the person's text size. */
export function Grid({ cellWidth = 140, children }: { cellWidth?: number; children: ReactNode }): ReactNode {
  const fontScale = useFontScale();
  return (
    <Row wrap gap="md" style={{ alignItems: 'stretch' }}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: cellWidth * fontScale }}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}

/** A laptop or a tablet on its side, unless large text takes up the room. */
export function useWideWindow(least = 900): boolean {
  return useWindowDimensions().width / Math.max(1, useFontScale()) >= least;
}
