import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, tint, TOUCH_TARGET, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration: the words beside it carry the meaning. */
export function Icon({
  name,
  tone = 'text',
  size = 18,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

export function IconTile({ name, tone = 'violet' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, tint(tone)]}>
      <Icon name={name} tone={tone} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
