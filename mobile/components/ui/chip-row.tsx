import { CATEGORIES, CATEGORY_LABELS, type Category } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { tickSelection } from '@/services/haptics';

import { Pressable } from './pressable';
import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const CATEGORY_CHOICES: readonly Choice<Category | null>[] = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
];

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const press = (): void => {
    tickSelection();
    onPress();
  };
  return (
    <Pressable role={role} aria-checked={selected} aria-label={label} onPress={press} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="strong" tone={selected ? 'text' : 'muted'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls from edge to edge of the screen, so it brings its own page margin. */
export function ScrollingRow(props: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View {...props} style={styles.row} />
    </ScrollView>
  );
}

export function ChipRow<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollingRow role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.page },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.glow },
});
