import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tint } from '@/constants/theme';
import { tickSelection } from '@/services/haptics';

import type { ChoiceProps } from './chip-row';
import { Pressable } from './pressable';
import { Text } from './text';

interface Props<Value> extends ChoiceProps<Value> {
  /** The choices are views of one thing, not a setting. */
  tabs?: boolean;
}

/** A few choices that share one row. */
export function Segmented<Value>({ label, choices, value, onChange, tabs }: Props<Value>): ReactElement {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        const choose = (): void => {
          tickSelection();
          onChange(choice.value);
        };
        return (
          <Pressable
            key={choice.label}
            {...(tabs
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            aria-label={choice.label}
            onPress={choose}
            style={styles.target}
          >
            <View style={[styles.segment, selected && tint('violet')]}>
              <Text variant="strong" tone={selected ? 'text' : 'muted'} style={styles.label}>
                {choice.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.input - INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});
