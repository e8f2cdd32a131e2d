import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { View } from 'react-native';
import { CountBadge } from '../../ui/CountBadge';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCountUnreadRepliesQuery } from '../inbox/inboxApi';

export const TAB_BAR_HEIGHT = 60;
const MIN_BOTTOM_MARGIN = 12;

const TABS = [
  { routeName: '(servers)', label: 'Servers', icon: HouseIcon },
  { routeName: 'inbox', label: 'Inbox', icon: TrayIcon },
  { routeName: 'search', label: 'Search', icon: MagnifyingGlassIcon },
  { routeName: 'settings', label: 'Settings', icon: GearSixIcon },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { data: unreadReplyCount = 0 } = useCountUnreadRepliesQuery();
  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, label, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          const hasBadge = routeName === 'inbox' && unreadReplyCount > 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityHint={
                hasBadge
                  ? formatCount(unreadReplyCount, 'unread reply', 'unread replies')
                  : undefined
              }
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => {
                // On this event the selected tab's stack returns to its first screen.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected) navigation.navigate(route.name);
              }}
            >
              <Icon
                icon={icon}
                size={22}
                color={isSelected ? 'violet' : 'text'}
                weight={isSelected ? 'fill' : 'regular'}
              />
              {hasBadge && (
                <View aria-hidden testID="inbox-badge" style={styles.badge}>
                  <CountBadge count={unreadReplyCount} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 400,
    height: TAB_BAR_HEIGHT,
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.18)',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
  selectedTab: { backgroundColor: colors.violetTint },
}));
