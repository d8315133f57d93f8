import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useUnreadCount } from '../hooks/chat/useUnreadCount';
import { commonText } from '../i18n/common';

type TabName = keyof typeof commonText.tabs;

const TAB_ICONS = {
  Home: 'home',
  Search: 'search',
  Today: 'sunny',
  Calendar: 'calendar',
  Bookings: 'paw',
  Inbox: 'chatbubbles',
  Profile: 'person',
  Admin: 'shield-checkmark',
} as const satisfies Record<TabName, string>;

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useUnreadCount();

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = commonText.tabs[name];
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'secondary';
          const badgeCount = name === 'Inbox' ? unreadCount : 0;

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? commonText.unreadTab(label, badgeCount) : label}
              onPress={() => navigation.navigate(name, route.params)}
              className="min-h-14 min-w-11 flex-auto items-center justify-center gap-0.5 py-1.5"
            >
              {/* In a column, Yoga would limit the badge to the icon's width and truncate two digits. */}
              <View className="flex-row">
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={23}
                  color={color}
                />
                <CountBadge count={badgeCount} className="absolute -top-1.5 left-3.5" />
              </View>
              <AppText
                variant="detailStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
