import { BottomTabBarHeightCallbackContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { CAPPED_FONT_SCALE, radii, spacing } from './tokens';
import { Touchable } from './touchable';
import { typography } from './typography';

const MAX_BADGE_COUNT = 99;

interface Tab {
  name: string;
  label: string;
  icon: IconSource;
  badgeCount?: number;
}

interface TabBarProps {
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

function Badge({ count }: { count: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.danger, borderColor: colors.background }]}
    >
      <Text variant="caption" color="background" allowFontScaling={false} style={styles.strong}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function TabBar({ tabs, activeName, onSelect }: TabBarProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { backgroundColor: colors.background, paddingBottom: bottom }]}
    >
      {tabs.map(({ name, label, icon, badgeCount = 0 }) => {
        const isActive = name === activeName;
        const color = isActive ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: colors[isActive ? 'border' : 'background'] },
              ]}
            >
              <Icon source={icon} size={22} color={color} />
              {badgeCount > 0 && <Badge count={badgeCount} />}
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={CAPPED_FONT_SCALE}
              style={isActive && styles.strong}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 29,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  strong: { fontFamily: typography.subheading.fontFamily },
});
