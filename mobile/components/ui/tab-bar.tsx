import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CONTENT_WIDTH, space } from '@/constants/theme';
import { tickSelection } from '@/services/haptics';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

export const TABS = [
  { name: 'index', title: 'Ask', icon: 'chatbubble-ellipses' },
  { name: 'deals', title: 'Deals', icon: 'pricetags' },
  { name: 'map', title: 'Map', icon: 'map' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

/** The stock bar has a fixed height, which clips large labels, and calls its tabs buttons on iOS. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const tone = selected ? 'violet' : 'muted';
          const open = (): void => {
            tickSelection();
            navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name, route?.params);
          };
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} tone={tone} size={22} />
              <Text variant="caps" tone={tone} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
