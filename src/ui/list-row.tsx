import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, themedStyles } from './theme';

interface Props extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** At the end of the row: a badge, a figure. A row that leads somewhere shows an arrow there. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a menu. */
  control?: ReactNode;
  selected?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  control,
  selected,
  children,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color="accent" />}
      <View style={styles.lines}>
        <Text kind="strong">{title}</Text>
        {subtitle ? (
          <Text kind="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (press.onPress && !control && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.washed]}>
      {press.onPress ? (
        <Pressable role="button" {...press} style={({ pressed }) => [styles.body, pressed && styles.washed]}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {control}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  lines: { flex: 1, gap: 2 },
  washed: { backgroundColor: colors.wash },
}));
