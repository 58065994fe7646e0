import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenTasksQuery } from '@/hooks/tasks';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'weather-sunset',
  Herd: 'cow',
  Tasks: 'checkbox-marked-circle-outline',
  Reference: 'book-open-page-variant-outline',
  More: 'dots-horizontal',
};

// Five labels share one line.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const overdueCount = useOpenTasksQuery().data?.overdue.length ?? 0;
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;

  return (
    <Animated.View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }, tabBarStyle]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const hasBadge = name === 'Tasks' && overdueCount > 0;

        function handlePress(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={hasBadge ? `${name}, ${overdueCount} overdue` : name}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon
                name={TAB_ICONS[name as keyof TabParamList]}
                color={isSelected ? 'background' : 'textSecondary'}
              />
              {hasBadge && (
                <View style={styles.badge}>
                  <Text
                    variant="caption"
                    weight="semibold"
                    color="background"
                    align="center"
                    allowFontScaling={false}
                  >
                    {overdueCount}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, alignItems: 'center' },
  icon: {
    width: SIZE.control,
    paddingVertical: SPACING.xs,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  selectedIcon: { backgroundColor: colors.textPrimary },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 0,
    minWidth: 19,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warning,
  },
}));
