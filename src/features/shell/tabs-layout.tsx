import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/ui/icon';
import { useWideWindow } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, space, TARGET, themedStyles } from '@/ui/theme';
import { useReadSessionsAhead } from '../connection/router-data';
import { useReadUsersAhead } from '../users/use-users';

const TABS = {
  dashboard: 'gauge',
  users: 'ticket-confirmation-outline',
  active: 'wifi',
  logs: 'text-box-outline',
  more: 'view-grid-outline',
} satisfies Record<string, IconName>;

export function TabsLayout(): ReactNode {
  const wide = useWideWindow();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} wide={wide} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigateToTab, insets, wide }: BottomTabBarProps & { wide: boolean }): ReactNode {
  const { t } = useTranslation('connection');
  const styles = useStyles();
  const readAhead: Record<string, () => void> = {
    users: useReadUsersAhead(),
    active: useReadSessionsAhead(),
  };
  return (
    <View
      role="tablist"
      style={
        wide
          ? [styles.rail, { paddingTop: insets.top + space.md }]
          : [styles.bar, { paddingBottom: insets.bottom + space.xs }]
      }
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TABS;
        const selected = index === state.index;
        const color = selected ? 'onMango' : 'onSign';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={selected}
            onPress={() => {
              if (!selected) readAhead[name]?.();
              navigateToTab(route.key);
            }}
            style={({ pressed }) => [
              styles.tab,
              wide ? styles.railTab : styles.barTab,
              selected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={TABS[name]} color={color} />
            <Text kind={wide ? 'strong' : 'tiny'} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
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
