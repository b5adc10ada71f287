import { describeDealTime, storeWordsOf, type Deal, type Instant } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface Props {
  deal: Deal;
  now: Instant;
  moreCount?: number;
  /** Never cut the store's words short. */
  inFull?: boolean;
}

/** What a deal comes to, when it runs, and the store's own words for it. */
export function DealTerms({ deal, now, moreCount = 0, inFull }: Props): ReactElement | null {
  const notes = [
    describeDealTime(deal, now),
    deal.usualPrice && 'Usual price here',
    moreCount > 0 && `+${moreCount} more`,
  ].filter(Boolean);
  const storeWords = storeWordsOf(deal);
  // A card's price and regular price already say all there is to a bare markdown.
  if (!inFull && deal.type === 'sale' && !storeWords && notes.length === 0) return null;
  return (
    <View>
      {(deal.summary !== null || notes.length > 0) && (
        <Text>
          <Text variant="strong" tone={deal.usualPrice ? 'text' : 'mint'}>
            {deal.summary}
          </Text>
          {deal.summary !== null && notes.length > 0 && ' · '}
          {notes.join(' · ')}
        </Text>
      )}
      {storeWords && (
        // Words that we could not work out may end in a condition, so those are never cut short.
        <Text variant="small" tone="muted" numberOfLines={inFull || deal.summary === null ? undefined : 2}>
          “{storeWords}”
        </Text>
      )}
    </View>
  );
}
