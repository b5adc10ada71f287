import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, radius, space, textStyles } from '@/constants/theme';
import type { MapStores } from '@/hooks/use-map-stores';
import { RANK_WORDS, type Rank } from '@/lib/map/pin-face';
import { summaryLine } from '@/lib/map/summary-line';
import { tickSelection } from '@/services/haptics';

import { RankMark } from './rank-mark';

interface Props {
  stores: MapStores;
  openNow: boolean;
  onOpenNow: (openNow: boolean) => void;
  onSelect: (id: string) => void;
}

const WAITING_LINES = { loading: 'Finding prices…', unavailable: 'No prices for this view' };

/** The margins and the "Open now" toggle. */
const BESIDE_THE_LINE = 100;
const EMS_PER_LETTER = 0.46;
const LEGEND: Rank[] = ['cheap', 'dear'];

/** A tap opens the cheapest store, which on the map may lie several zooms deep in a merged pin. */
function Summary({ stores: { status, ranked }, onSelect }: Pick<Props, 'stores' | 'onSelect'>): ReactElement {
  const line = status === 'ready' ? summaryLine(ranked) : WAITING_LINES[status];
  // A long line is set smaller, so that it doesn't wrap on a small phone and push the map down.
  const room = useWindowDimensions().width - BESIDE_THE_LINE;
  const fontSize = Math.max(12, Math.min(textStyles.strong.fontSize, room / line.length / EMS_PER_LETTER));
  const best = ranked[0]?.match ? ranked[0] : null;
  const text = (
    <Text testID="map-summary" aria-live="polite" variant="strong" style={[styles.summary, { fontSize }]}>
      {line}
    </Text>
  );
  if (!best) return <View style={styles.lines}>{text}</View>;
  return (
    <Pressable onPress={() => onSelect(best.store.id)} style={styles.lines}>
      {text}
      <View style={styles.legend}>
        <View style={styles.key}>
          <RankMark rank="best" />
          <Text variant="small" tone="mint">
            See cheapest
          </Text>
          <Icon name="chevron-forward" tone="mint" size={11} />
        </View>
        {best.tier &&
          LEGEND.map((rank) => (
            <View key={rank} aria-hidden style={styles.key}>
              <RankMark rank={rank} />
              <Text variant="small" tone="muted">
                {RANK_WORDS[rank]}
              </Text>
            </View>
          ))}
      </View>
    </Pressable>
  );
}

export function SummaryBar({ stores, openNow, onOpenNow, onSelect }: Props): ReactElement {
  const toggle = (): void => {
    tickSelection();
    onOpenNow(!openNow);
  };
  const tone = openNow ? 'text' : 'muted';
  return (
    <View style={styles.bar}>
      <Summary stores={stores} onSelect={onSelect} />
      <Pressable
        role="checkbox"
        aria-checked={openNow}
        aria-label="Open now"
        onPress={toggle}
        style={[styles.toggle, openNow && styles.checked]}
      >
        <Icon name={openNow ? 'checkmark-circle' : 'time-outline'} tone={tone} size={16} />
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.5} style={styles.toggleLabel}>
          Open now
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.page,
    paddingRight: space.sm,
    paddingBottom: 6,
  },
  lines: { flex: 1, justifyContent: 'center' },
  summary: { letterSpacing: -0.35 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: colors.action, borderColor: colors.glow },
  toggleLabel: { fontSize: 11, lineHeight: 15 },
});
