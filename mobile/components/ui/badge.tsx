import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tint, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.badge, tint(tone)]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="caps" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
