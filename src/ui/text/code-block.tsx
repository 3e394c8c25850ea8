import type { ReactNode } from 'react';
import { CODE_FONT, RADIUS, space, themedStyles } from '../theme';
import { Direction } from '../theme/direction';
import { Text } from '.';

/** Text to compare or type exactly: fixed width, and left to right in every language. */
export function CodeBlock({ lines, centered }: { lines: readonly string[]; centered?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Direction value="ltr" style={styles.block}>
      {lines.map((line) => (
        <Text
          key={line}
          kind={centered ? 'body' : 'small'}
          selectable
          centered={centered}
          style={styles.code}
        >
          {line}
        </Text>
      ))}
    </Direction>
  );
}

const useStyles = themedStyles((colors) => ({
  block: {
    gap: space.sm,
    padding: space.md,
    borderRadius: RADIUS,
    backgroundColor: colors.wash,
  },
  code: { fontFamily: CODE_FONT },
}));
