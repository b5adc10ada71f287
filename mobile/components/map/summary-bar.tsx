import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import type { MapStores } from '@/hooks/use-map-stores';
import { RANK_WORDS, type Rank } from '@/lib/map/pin-face';
import { summaryLine } from '@/lib/map/summary-line';

import { RankMark } from './rank-mark';

interface Props {
  stores: MapStores;
  listed: boolean;
  /** Left out where there is no map to switch to. */
  onToggle?: () => void;
}

const WAITING_LINES = { loading: 'Finding prices…', unavailable: 'No prices for this view' };

function legendOf({ ranked: [best] }: MapStores): Rank[] {
  if (!best?.match) return [];
  return best.tier ? ['best', 'cheap', 'dear'] : ['best'];
}

export function SummaryBar({ stores, listed, onToggle }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.lines}>
        <Text testID="map-summary" role="status" aria-live="polite" variant="strong" style={styles.summary}>
          {stores.status === 'ready' ? summaryLine(stores.ranked) : WAITING_LINES[stores.status]}
        </Text>
        <View style={styles.legend}>
          {legendOf(stores).map((rank) => (
            <View key={rank} aria-hidden style={styles.key}>
              <RankMark rank={rank} />
              <Text variant="small" tone="muted">
                {RANK_WORDS[rank]}
              </Text>
            </View>
          ))}
          <Text variant="small" tone="muted">
            Pre-tax prices
          </Text>
        </View>
      </View>
      {onToggle && (
        <Pressable aria-label={listed ? 'Show map' : 'Show list'} onPress={onToggle} style={styles.toggle}>
          <Icon name={listed ? 'map-outline' : 'list'} tone="violet" />
          <Text variant="caps" tone="violet">
            {listed ? 'Map' : 'List'}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: space.page,
    paddingRight: space.cardGap,
    paddingBottom: space.xs,
  },
  lines: { flex: 1 },
  summary: { letterSpacing: -0.35 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.cardGap },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  toggle: { alignItems: 'center', justifyContent: 'center' },
});
