import { dayOf, formatClock, formatDate, type Instant } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSkeletons } from '@/components/card-skeletons';
import { Text } from '@/components/ui/text';
import { colors, radius, space } from '@/constants/theme';
import type { Query } from '@/lib/chat';

import { Answer } from './answer';
import { FailedAnswer } from './failed-answer';

interface Props {
  query: Query;
  now: Instant;
  /** Only the newest answer offers to ask again. */
  latest: boolean;
}

export function Exchange({ query, now, latest }: Props): ReactElement {
  const askedAt = Date.parse(query.createdAt);
  return (
    <View testID="exchange" style={styles.exchange}>
      <View style={styles.question}>
        <Text variant="small" tone="muted">
          {dayOf(askedAt) === dayOf(now) ? formatClock(askedAt) : formatDate(askedAt)}
        </Text>
        <View style={styles.bubble}>
          <Text variant="strong">{query.text}</Text>
        </View>
      </View>
      {query.status === 'pending' && <CardSkeletons count={3} label="Finding the best matches" />}
      {query.failure && <FailedAnswer text={query.text} failure={query.failure} latest={latest} />}
      {query.parsed && <Answer query={query} parsed={query.parsed} now={now} latest={latest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: space.cardGap, paddingTop: 6, paddingBottom: space.lg },
  question: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.action,
  },
});
