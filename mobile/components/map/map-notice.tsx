import { ApiError } from '@eighth-mile/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WidenButton } from '@/components/widen-button';
import { space } from '@/constants/theme';
import { useSettings } from '@/contexts/settings-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { MapStores } from '@/hooks/use-map-stores';
import { widerRadius } from '@/lib/settings';

interface NoticeProps {
  title: string;
  body: string;
  children?: ReactNode;
}

function Notice({ title, body, children }: NoticeProps): ReactElement {
  return (
    <Card role="status" style={styles.notice}>
      <View>
        <Text variant="heading">{title}</Text>
        <Text tone="muted">{body}</Text>
      </View>
      {children}
    </Card>
  );
}

function NothingInRange({ stores: { ranked } }: { stores: MapStores }): ReactElement {
  const { radiusMi } = useSettings().settings;
  const allClosed = ranked.some(({ store }) => store.cheapest);
  const advice = allClosed ? 'Turn off “Open now” to see the rest.' : 'Try a broader search.';
  const body = ranked.length > 0 ? advice : 'Coverage is thickest around metro Detroit.';
  const subject = ranked.length === 0 ? 'No stores' : allClosed ? 'No open matches' : 'No matches';
  return (
    <Notice title={`${subject} within ${radiusMi} mi`} body={body}>
      {widerRadius(radiusMi) ? (
        <WidenButton />
      ) : (
        <Button label="Change location" onPress={() => router.push('/location')} />
      )}
    </Notice>
  );
}

/** Says why no price is showing, and what to do about it. */
export function MapNotice({ stores }: { stores: MapStores }): ReactElement | null {
  const offline = useIsOffline();
  const { status, ranked, query } = stores;
  if (status === 'loading' || ranked[0]?.match) return null;
  if (status === 'ready') return <NothingInRange stores={stores} />;
  if (offline)
    return <Notice title="Nothing saved for this view" body="It will load when the connection is back." />;
  if (query.error instanceof ApiError && ['not_understood', 'bad_request'].includes(query.error.code)) {
    return <Notice title="Couldn’t read that question" body="Dismiss it, or rephrase it in Ask." />;
  }
  return (
    <Notice title="Couldn’t load prices" body="Try again in a moment.">
      <Button label="Try again" onPress={() => query.refetch()} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, marginHorizontal: space.page, marginVertical: space.cardGap },
});
