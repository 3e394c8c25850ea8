import type { ReactNode } from 'react';
import { Column, useWideWindow } from '@/ui/layout';
import { outlined, space, themedStyles } from '@/ui/theme';

/** Side by side, each group is framed, so that it is read downwards as the Tab key moves. */
export function FieldGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <Column style={useWideWindow() && styles.framed}>{children}</Column>;
}

const useStyles = themedStyles((colors) => ({
  framed: { ...outlined(colors), flexGrow: 1, padding: space.md, backgroundColor: colors.surface },
}));
