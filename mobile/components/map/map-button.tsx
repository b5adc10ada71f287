import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, radius, space } from '@/constants/theme';

/** The radius leaves the map's corners free, and the bottom left one is where Apple and Google sign it. */
const PLACES = {
  topRight: { top: space.sm, right: space.sm },
  bottomRight: { bottom: space.sm, right: space.sm },
  bottomCentre: { bottom: space.sm, alignSelf: 'center' },
} satisfies Record<string, ViewStyle>;

interface Props {
  label: string;
  icon: IconName;
  caption?: string;
  place: keyof typeof PLACES;
  onPress: () => void;
}

export function MapButton({ label, icon, caption, place, onPress }: Props): ReactElement {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, PLACES[place], caption ? styles.captioned : null]}
    >
      <Icon name={icon} tone={caption ? 'text' : 'violet'} size={caption ? 16 : 20} />
      {caption && <Text variant="strong">{caption}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.6)',
  },
  captioned: { paddingHorizontal: space.md, borderColor: colors.glow, backgroundColor: colors.action },
});
