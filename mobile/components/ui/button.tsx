import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space, tint, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  /** A square button: the label is only read out. */
  iconOnly?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<Kind, Tone> = { primary: 'text', secondary: 'violet', danger: 'coral', plain: 'violet' };

export function Button({ label, kind = 'primary', icon, iconOnly, style, ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      aria-label={label}
      style={[styles.button, styles[kind], iconOnly && styles.square, style]}
    >
      {icon && <Icon name={icon} tone={TONES[kind]} size={iconOnly ? 20 : 16} />}
      {!iconOnly && (
        <Text variant="strong" tone={TONES[kind]} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.input,
  },
  primary: { backgroundColor: colors.action },
  secondary: tint('violet'),
  danger: tint('coral'),
  plain: {},
  square: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
