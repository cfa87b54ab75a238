import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Surface, Touchable } from '../components';
import { radii, shadows, spacing } from '../constants/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useTheme } from '../hooks/useTheme';

const MAX_LABEL_SCALE = 1.15;

export const Tab = createBottomTabNavigator();

/** Each child is a `Tab.Screen` whose options are `{ title, icon }`. */
export function TabNavigator({ children }) {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {children}
    </Tab.Navigator>
  );
}

function renderTabBar(props) {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation, insets }) {
  const { colors, isDark } = useTheme();
  // The two-tone variant is too faint on a dark bar.
  const inactiveVariant = isDark ? 'Bold' : 'Bulk';
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <Surface
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderTopColor: colors.divider },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isFocused = index === state.index;
        const color = isFocused ? 'blue' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            pressedScale={0.92}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Surface
              color={isFocused ? 'blueTint' : 'card'}
              style={styles.indicator}
            >
              <Icon
                icon={icon}
                color={color}
                size={24}
                variant={isFocused ? 'Bold' : inactiveVariant}
              />
            </Surface>
            <AppText
              variant={isFocused ? 'badge' : 'footnote'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, boxShadow: shadows.card },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { fontSize: 11 },
});
