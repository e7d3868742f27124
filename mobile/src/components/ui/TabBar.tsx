import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { createThemedStyles, iconSizes, sizes, spacing } from '../../theme';
import { CountBadge } from './CountBadge';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Returns a `tabBarIcon` option. */
export function createTabIcon(icon: IconComponent) {
  return function TabIcon({ focused }: { focused: boolean }) {
    return <Icon icon={icon} size="xl" color={focused ? 'successText' : 'textSecondary'} />;
  };
}

/** Draws each route's `title`, `tabBarIcon` and numeric `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, routeIndex) => {
        const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isFocused = state.index === routeIndex;
        const count = Number(tabBarBadge ?? 0);

        function selectTab() {
          playSelectionHaptic();
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={count > 0 ? `${title}, ${count}` : title}
            onPress={selectTab}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused: isFocused, color: '', size: iconSizes.xl })}
            <Text
              variant="badge"
              color={isFocused ? 'successText' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
            <CountBadge count={count} style={styles.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget + spacing.md,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  count: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
}));
