import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Icon } from '../../src/components/common/Icon';
import { Tappable } from '../../src/components/common/Tappable';
import { SPACE } from '../../src/constants/layout';
import { useTheme } from '../../src/contexts/ThemeContext';
import type { TabParams } from '../../src/types/navigation';

const TAB_ICONS = {
  Home: 'home',
  History: 'time',
  Health: 'medkit',
  Consultation: 'stats-chart',
  Contacts: 'people',
} as const;

/** Five 56 pt tabs leave no room for gaps or larger labels below this window width. */
const NARROW_WINDOW_WIDTH = 360;

/** iOS has no trait for "tablist" or "tab". It marks tabs by a trait on their native parent. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  isSelected: boolean;
  isNarrow: boolean;
}

const TabButton = memo(function TabButton({
  name,
  isSelected,
  isNarrow,
  navigation,
}: TabButtonProps) {
  const { palette } = useTheme();
  const icon = TAB_ICONS[name];
  const color = isSelected ? palette.gold : palette.muted;

  /** Lets the tab render and read its records while the finger is still down. */
  function preloadTab() {
    if (!isSelected) navigation.preload(name);
  }

  return (
    <Tappable
      role="tab"
      aria-selected={isSelected}
      onTouchStart={preloadTab}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <AppText color={color} style={isNarrow ? styles.narrowLabel : styles.label}>
        {name}
      </AppText>
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { palette } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const surface = {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, !isNarrow && styles.spaced, surface]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParams}
          isSelected={index === state.index}
          isNarrow={isNarrow}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  spaced: { gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  tab: { flexGrow: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 14, lineHeight: 18 },
  narrowLabel: { fontSize: 13, lineHeight: 18 },
});
