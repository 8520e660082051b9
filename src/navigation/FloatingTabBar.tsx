import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { getTabBarOffset } from '../components/useTabBarInset';
import { createStyles } from '../theme/createStyles';

const ICONS_BY_ROUTE: Record<string, { active: IconName; inactive: IconName }> = {
  Feed: { active: 'home-variant', inactive: 'home-variant-outline' },
  Jobs: { active: 'briefcase', inactive: 'briefcase-outline' },
  Learn: { active: 'school', inactive: 'school-outline' },
  Console: { active: 'view-dashboard', inactive: 'view-dashboard-outline' },
  Network: { active: 'account-group', inactive: 'account-group-outline' },
  Chats: { active: 'chat', inactive: 'chat-outline' },
};

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, { bottom: getTabBarOffset(insets.bottom) }]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarBadge = 0,
          tabBarAccessibilityLabel = title,
        } = descriptors[route.key]?.options ?? {};
        const icons = ICONS_BY_ROUTE[route.name];
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'secondary';

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={tabBarAccessibilityLabel}
            aria-selected={isActive}
            onPress={handlePress}
            style={styles.tab}
          >
            {icons && (
              <Icon name={isActive ? icons.active : icons.inactive} size={24} color={color} />
            )}
            <AppText
              variant="micro"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {title}
            </AppText>
            <View style={styles.badge}>
              <CountBadge count={Number(tabBarBadge)} isAlert />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  // A long label may overhang its tab, so that it is not cut on a narrow phone.
  label: { maxWidth: 80, marginHorizontal: -spacing.sm },
  badge: { position: 'absolute', top: 5, left: '55%' },
}));
