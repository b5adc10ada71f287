import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/button';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { Query } from '@/lib/chat';

import { Exchange } from './exchange';

const SHOWN_AT_ONCE = 8;

export function Conversation({ queries }: { queries: Query[] }): ReactElement {
  const now = useNow();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<Query>(null);
  const [height, setHeight] = useState(0);
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);
  const latest = queries.at(-1);

  // Scrolling to the end would push the best card off the top, so the newest question goes to the top instead.
  const showFromTop = (query: Query, { nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (scrolledTo.current === query) return;
    // A frame later the scroll view has grown to hold it.
    requestAnimationFrame(() => scroller.current?.scrollTo({ y: layout.y, animated: false }));
    if (height > 0 && layout.height >= Math.floor(height)) scrolledTo.current = query;
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      {queries.length > shownCount && (
        <Button
          label="Show earlier questions"
          kind="plain"
          onPress={() => setShownCount(shownCount + SHOWN_AT_ONCE)}
        />
      )}
      {queries.slice(-shownCount).map((query) => (
        <View
          key={query.id}
          onLayout={(event) => query === latest && showFromTop(query, event)}
          // As tall as the view, so that there is always room to bring it to the top.
          style={query === latest && { minHeight: height }}
        >
          <Exchange query={query} now={now} latest={query === latest} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.page } });
