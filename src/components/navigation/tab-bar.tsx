import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TabButton } from '@/components/navigation/tab-button';
import { SPRINGS } from '@/constants/motion';
import { CONTENT_MAX_WIDTH, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

const INDICATOR_WIDTH = 30;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / state.routes.length;

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View
        role="tablist"
        aria-label="Main"
        onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
        style={styles.tabs}
      >
        {barWidth > 0 && <Indicator x={(state.index + 0.5) * tabWidth - INDICATOR_WIDTH / 2} />}
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

function Indicator({ x }: { x: number }): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(x, SPRINGS.indicator) }],
  }));
  return <Animated.View style={[styles.indicator, slideStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  indicator: {
    position: 'absolute',
    top: -1,
    left: 0,
    width: INDICATOR_WIDTH,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
