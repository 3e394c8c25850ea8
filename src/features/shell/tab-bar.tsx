import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReadSessionsAhead } from '@/connection/router-data';
import { useReadUsersAhead } from '@/connection/use-users';
import { Icon, type IconName } from '@/ui/controls/icon';
import { Text } from '@/ui/text';
import { RADIUS, space, TARGET, themedStyles } from '@/ui/theme';

const ICONS = {
  dashboard: 'gauge',
  users: 'ticket-confirmation-outline',
  active: 'wifi',
  logs: 'text-box-outline',
  more: 'view-grid-outline',
} satisfies Record<string, IconName>;

export const TABS = Object.keys(ICONS) as (keyof typeof ICONS)[];

interface Props {
  current: string | undefined;
  /** Down the side of a wide window. */
  rail?: boolean;
  onOpen: (tab: string) => void;
}

export function TabBar({ current, rail, onOpen }: Props): ReactNode {
  const { t } = useTranslation('connection');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const readAhead: Record<string, () => void> = {
    users: useReadUsersAhead(),
    active: useReadSessionsAhead(),
  };
  return (
    <View
      role="tablist"
      style={
        rail
          ? [styles.rail, { paddingTop: insets.top + space.md }]
          : [styles.bar, { paddingBottom: insets.bottom + space.xs }]
      }
    >
      {TABS.map((name) => {
        const selected = name === current;
        const color = selected ? 'onMango' : 'onSign';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={selected}
            onPress={() => {
              if (!selected) readAhead[name]?.();
              onOpen(name);
            }}
            style={({ pressed }) => [
              styles.tab,
              rail ? styles.railTab : styles.barTab,
              selected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={ICONS[name]} color={color} />
            <Text kind={rail ? 'strong' : 'tiny'} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', padding: space.xs, backgroundColor: colors.sign },
  rail: { width: 200, gap: space.sm, padding: space.md, backgroundColor: colors.sign },
  tab: { minHeight: TARGET, alignItems: 'center', borderRadius: RADIUS },
  barTab: { flexGrow: 1, flexShrink: 1, minWidth: TARGET, justifyContent: 'center', padding: space.xs },
  railTab: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  selected: { backgroundColor: colors.mango },
  pressed: { opacity: 0.7 },
}));
