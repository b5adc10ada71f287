import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

interface Props {
  title: string;
  rows: ReactElement[];
  /** Follows the last row. */
  note?: string | null;
}

/** A card of ruled rows that starts short, so that the cards under it stay in reach. */
export function RowList({ title, rows, note }: Props): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = rows.length - shown;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caps" tone="cyan" style={styles.spaced}>
        {title}
      </Text>
      {rows.slice(0, shown)}
      {hidden > 0 && (
        <Button
          label={`Show ${Math.min(hidden, MORE_ROWS)} more`}
          kind="plain"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {hidden <= 0 && note && (
        <Text tone="muted" style={styles.spaced}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  spaced: { marginBottom: space.cardGap },
});
