import { describeParsed, type Instant, type ParsedQuestion } from '@eighth-mile/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemCard } from '@/components/item-card';
import { Button } from '@/components/ui/button';
import { PriceNote } from '@/components/ui/price-note';
import { Text } from '@/components/ui/text';
import { WidenButton } from '@/components/widen-button';
import { space } from '@/constants/theme';
import { useAsking } from '@/hooks/use-asking';
import { firstIsStillBest, isAboutDeals, questionWithoutShake } from '@/lib/answer';
import type { Query } from '@/lib/chat';

import { NextStore } from './next-store';
import { Notice } from './notice';

interface Props {
  query: Query;
  parsed: ParsedQuestion;
  now: Instant;
  latest: boolean;
}

function NoMatches({ query, latest }: Props): ReactElement {
  const { offline, send } = useAsking();
  return (
    <Notice
      icon="search"
      title={`No matches within ${query.radiusMi} mi`}
      body="Nothing on these menus fits."
    >
      {latest && (
        <WidenButton
          fromMi={query.radiusMi}
          disabled={offline}
          onWidened={(wider) => send(query.text, wider)}
        />
      )}
    </Notice>
  );
}

function Matches({ query, parsed, now, latest }: Props): ReactElement {
  const { offline, send } = useAsking();
  const aboutDeals = isAboutDeals(parsed);
  const withoutShake = latest ? questionWithoutShake(query) : null;
  const firstIsBest = firstIsStillBest(query, now);
  return (
    <>
      {query.results.map((match, place) => (
        <ItemCard
          key={match.listing.id}
          match={match}
          now={now}
          leadWithDeal={aboutDeals}
          best={place === 0 && firstIsBest}
        />
      ))}
      {query.nextStore && <NextStore match={query.nextStore} now={now} aboutDeals={aboutDeals} />}
      <View style={styles.actions}>
        {withoutShake && (
          <Button
            label="Without shake"
            kind="secondary"
            icon="leaf-outline"
            disabled={offline}
            onPress={() => send(withoutShake)}
            style={styles.action}
          />
        )}
        <Button
          label="See on map"
          kind="secondary"
          icon="map-outline"
          onPress={() => router.navigate({ pathname: '/map', params: { q: query.text } })}
          style={styles.action}
        />
      </View>
      <PriceNote />
    </>
  );
}

export function Answer(props: Props): ReactElement {
  const { query, parsed } = props;
  return (
    <>
      <Text aria-live="polite" variant="strong" tone="cyan">
        {describeParsed(parsed, query.radiusMi)}
      </Text>
      {parsed.wantsToOrder && (
        <Text>Eighth Mile sells nothing and takes no orders. To buy, go to the store.</Text>
      )}
      {query.results.length > 0 ? <Matches {...props} /> : <NoMatches {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.cardGap },
  action: { flexGrow: 1, maxWidth: '100%' },
});
