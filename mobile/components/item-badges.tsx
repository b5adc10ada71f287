import type { Deal, DealType, Grade } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';

const DEAL_LABELS: Record<DealType, string> = {
  sale: 'Sale',
  multibuy: 'Multi-buy',
  bogo: 'BOGO',
  happy_hour: 'Happy hour',
};
const GRADE_LABELS: Record<Grade, string | null> = {
  whole: null,
  smalls: 'Smalls',
  shake: 'Shake',
  infused: 'Infused',
};

interface Props {
  deal?: Deal | null;
  grade?: Grade | null;
  /** The words of the lowest-ever badge, if there is one. */
  lowest?: string | null;
  stale?: boolean;
  /** Show the deal's discount beside its type. */
  showDiscount?: boolean;
}

export function ItemBadges({ deal, grade, lowest, stale, showDiscount }: Props): ReactElement | null {
  const gradeLabel = grade && GRADE_LABELS[grade];
  // Worded "save 50%", since "BOGO 50% off" is how stores name a different deal.
  const percent = showDiscount && deal?.discountPct ? Math.round(deal.discountPct) : 0;
  if (!deal && !gradeLabel && !lowest && !stale) return null;
  return (
    <View style={styles.badges}>
      {deal && (
        <Badge
          label={DEAL_LABELS[deal.type] + (percent ? ` · save ${percent}%` : '')}
          tone={deal.usualPrice ? 'muted' : 'violet'}
        />
      )}
      {gradeLabel && <Badge label={gradeLabel} tone="text" />}
      {lowest && <Badge label={lowest} tone="mint" icon="trending-down" />}
      {stale && <Badge label="may be outdated" tone="amber" icon="time-outline" />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
