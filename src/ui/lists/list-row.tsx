import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DescribedControl } from '../controls/described-control';
import { Icon, type IconName } from '../controls/icon';
import { Text } from '../text';
import { space, themedStyles } from '../theme';
import { useFontScale } from '../theme/text-size';

interface Props extends Pick<PressableProps, 'onPress' | 'onLongPress' | 'disabled'> {
  title: string;
  /** The subtitle only explains the title, and is no part of the row's name. */
  explained?: boolean;
  subtitle?: string;
  icon?: IconName;
  /** At the end of the row: a badge, a figure. A row that leads somewhere shows an arrow there. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a menu. */
  control?: ReactNode;
  selected?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** One of several side by side, which a line keeps apart. */
  inColumns?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

/** With less than this left for the words, what trails them moves to a line of its own. */
const LEAST_TEXT_WIDTH = 110;

export function ListRow({
  title,
  explained,
  subtitle,
  icon,
  trailing,
  control,
  selected,
  checked,
  inColumns,
  children,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const content = (
    <>
      {icon && <Icon name={icon} color="accent" />}
      <View style={[styles.lines, { flexBasis: LEAST_TEXT_WIDTH * (trailing ? fontScale : 1) }]}>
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
  const style = ({ pressed }: { pressed: boolean }): StyleProp<ViewStyle> => [
    styles.body,
    pressed && styles.washed,
  ];
  if (explained)
    return (
      <DescribedControl
        label={title}
        description={subtitle}
        {...press}
        style={(state) => [styles.row, style(state)]}
      >
        {content}
      </DescribedControl>
    );
  return (
    <View style={[styles.row, selected && styles.washed, inColumns && styles.cell]}>
      {press.onPress ? (
        <Pressable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          {...press}
          style={(state) => [styles.grow, style(state)]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={[styles.grow, styles.body]}>{content}</View>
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
  cell: { flexGrow: 1, borderEndWidth: 1 },
  grow: { flex: 1 },
  body: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 2,
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  lines: { flexGrow: 1, flexShrink: 1, gap: 2 },
  washed: { backgroundColor: colors.wash },
}));
