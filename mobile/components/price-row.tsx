import { formatMoney, formatUnitPrice, withTax, type Listing, type Product } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import type { ShownPrice } from '@/lib/shown-price';

interface Props {
  product: Product;
  listing: Listing;
  price: ShownPrice;
  best?: boolean;
  showTax?: boolean;
}

/** What it is at the left, and what it costs at the right. */
export function PriceRow({ product, listing, price, best, showTax }: Props): ReactElement {
  const unitPrice = formatUnitPrice(price.cents, listing);
  return (
    <View style={styles.row}>
      <View style={styles.product}>
        <Text variant="heading">{product.name}</Text>
        <View style={styles.details}>
          <Text tone="muted">
            {listing.size === 'each' ? 'Size not listed' : <Text variant="strong">{listing.size}</Text>}
            {unitPrice && ` · ${unitPrice}`}
          </Text>
          {product.brand && (
            <Text variant="small" tone="muted" style={styles.brand}>
              {product.brand}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.amounts}>
        <Text testID="price" variant="price" tone={best ? 'mint' : 'text'}>
          {formatMoney(price.cents)}
        </Text>
        {price.condition && <Text variant="small">{price.condition}</Text>}
        {price.regularCents !== null && (
          <Text variant="small" tone="muted">
            reg.{' '}
            <Text variant="small" tone="muted" style={styles.struck}>
              {formatMoney(price.regularCents)}
            </Text>
          </Text>
        )}
        {showTax && (
          <Text variant="small" tone="muted">
            est. {formatMoney(withTax(price.cents))} with tax
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the price wraps under the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.md },
  product: { flexGrow: 1, flexBasis: 130, gap: 3 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  brand: { flexShrink: 1 },
  amounts: { alignItems: 'flex-end', maxWidth: '100%', marginTop: -2 },
  struck: { textDecorationLine: 'line-through' },
});
