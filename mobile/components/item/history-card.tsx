import {
  dayOf,
  type HistoryRange,
  type HistoryReply,
  type Instant,
  type PricedItem,
} from '@eighth-mile/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Segmented } from '@/components/ui/segmented';
import { WaitingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { usePriceHistory } from '@/hooks/use-price-history';
import { judgePrice } from '@/lib/item/history-wording';

import { PriceChart } from './price-chart';

const RANGES: { value: HistoryRange; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

interface Props {
  item: PricedItem;
  now: Instant;
}

function History({ item, now, history }: Props & { history: HistoryReply }): ReactElement {
  const [range, setRange] = useState<HistoryRange>('month');
  const today = dayOf(now);
  const { isLowest, headline, detail } = judgePrice(item, history, today);
  return (
    <>
      <View>
        <View style={styles.verdict}>
          {isLowest && <Icon name="trending-down" tone="mint" />}
          <Text variant="strong" tone={isLowest ? 'mint' : 'text'} style={styles.headline}>
            {headline}
          </Text>
        </View>
        {detail && <Text tone="muted">{detail}</Text>}
      </View>
      <PriceChart points={history.points} range={range} today={today} />
      <Segmented tabs label="Chart range" choices={RANGES} value={range} onChange={setRange} />
    </>
  );
}

export function HistoryCard({ item, now }: Props): ReactElement {
  const query = usePriceHistory(item.listing.id);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caps" tone="cyan">
        Price history
      </Text>
      {query.data ? <History item={item} now={now} history={query.data} /> : <WaitingState query={query} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.cardGap, paddingBottom: space.cardGap },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headline: { flex: 1 },
});
