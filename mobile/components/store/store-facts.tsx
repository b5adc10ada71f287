import { formatMiles, type Instant, type Store } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { openingStatus } from '@/lib/opening-status';

interface Props {
  store: Store;
  /** Null until a location is set. */
  distanceMi: number | null;
  now: Instant;
}

export function StoreFacts({ store, distanceMi, now }: Props): ReactElement {
  const status = openingStatus(store.hours, now);
  return (
    <View style={styles.facts}>
      <Text tone="muted">
        {store.address}, {store.city}
        {distanceMi !== null && ` · ${formatMiles(distanceMi)}`}
      </Text>
      {status ? (
        <View style={styles.hours}>
          {status.open ? (
            <Badge label="Open" tone="mint" />
          ) : (
            <Badge label="Closed" tone="coral" icon="moon" />
          )}
          {status.nextChange && <Text variant="strong">{status.nextChange}</Text>}
          <Text variant="small" tone="muted">
            {status.today}
          </Text>
        </View>
      ) : (
        <Badge label="Hours unknown" tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  hours: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
