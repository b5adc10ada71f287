import { CATEGORIES, CATEGORY_LABELS } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, ScrollingRow } from '@/components/ui/chip-row';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, radius, space, tint } from '@/constants/theme';
import { SIZES, type MapFilter } from '@/lib/map/map-filter';
import { tickSelection } from '@/services/haptics';

interface Props {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

/** Tighter than chips, so that every size of flower fits a small phone. */
function SizePicker({ filter, onChange }: Props): ReactElement {
  const { category, sizes } = filter;
  return (
    <View role="radiogroup" aria-label="Size" style={styles.sizes}>
      <View style={styles.track} />
      {[null, ...SIZES[category]].map((size) => {
        const selected = size === sizes[category];
        const choose = (): void => {
          tickSelection();
          onChange({ ...filter, sizes: { ...sizes, [category]: size } });
        };
        return (
          <Pressable
            key={size}
            role="radio"
            aria-checked={selected}
            aria-label={size ?? 'Any size'}
            onPress={choose}
            style={styles.target}
          >
            <View style={[styles.size, selected && tint('violet')]}>
              <Text variant="strong" tone={selected ? 'text' : 'muted'}>
                {size ?? 'Any'}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
  const { category, noShake } = filter;
  return (
    <>
      <ChipRow
        label="Category"
        choices={CATEGORY_CHOICES}
        value={category}
        onChange={(chosen) => onChange({ ...filter, category: chosen })}
      />
      <ScrollingRow key={category}>
        <SizePicker filter={filter} onChange={onChange} />
        {category === 'flower' && (
          <Chip
            role="checkbox"
            label="No shake"
            selected={noShake}
            onPress={() => onChange({ ...filter, noShake: !noShake })}
          />
        )}
      </ScrollingRow>
    </>
  );
}

/** Stands in for the chips while the map answers a question from Ask. */
export function QuestionBar({
  question,
  onDismiss,
}: {
  question: string;
  onDismiss: () => void;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        aria-label={`Dismiss “${question}”`}
        onPress={onDismiss}
        style={[styles.target, styles.shrinks]}
      >
        <View style={styles.question}>
          <Icon name="chatbubble-ellipses" size={14} />
          <Text variant="strong" numberOfLines={1} style={styles.shrinks}>
            {question}
          </Text>
          <Icon name="close" size={16} />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.page },
  sizes: { flexDirection: 'row' },
  track: {
    ...StyleSheet.absoluteFill,
    top: 5,
    bottom: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  target: { justifyContent: 'center' },
  size: {
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
  shrinks: { flexShrink: 1 },
});
