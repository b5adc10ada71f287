import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, fonts, radius, TOUCH_TARGET } from '@/constants/theme';
import type { Size } from '@/lib/map/camera';
import type { PinFace } from '@/lib/map/pin-face';
import { PILL_BOX } from '@/lib/map/pin-layout';

import { mapColors } from './map-colors';
import { RANK_LOOKS, RankMark } from './rank-mark';

type Props = PinFace & { selected: boolean };

const DOT_TARGET: Size = { width: TOUCH_TARGET, height: TOUCH_TARGET };
/** "$129.99" needs a smaller type to fit. */
const LONGEST_FULL_SIZE_PRICE = 6;

export const boxOf = ({ price }: Pick<PinFace, 'price'>): Size => (price === null ? DOT_TARGET : PILL_BOX);

/** A pill lies over a dot's touch target. */
export const layerOf = ({ price }: Pick<PinFace, 'price'>): number => (price === null ? 1 : 2);

function inkOf({ rank, selected }: Props): string {
  if (selected) return colors.text;
  if (rank === 'best') return colors.ground;
  return colors[rank ? RANK_LOOKS[rank].tone : 'text'];
}

// A pin's size is what keeps pins apart, so its text ignores the system's size. The list is the scalable twin.
function Pill(props: Props): ReactElement {
  const { price, size, count, rank, closed, stale, selected } = props;
  const color = inkOf(props);
  const long = (price?.length ?? 0) > LONGEST_FULL_SIZE_PRICE;
  return (
    <View testID="map-pin" style={styles.pillBox}>
      <View
        style={[
          styles.pill,
          rank && styles[rank],
          closed && rank !== 'best' && styles.closed,
          stale && styles.stale,
          selected && styles.selected,
        ]}
      >
        <Text allowFontScaling={false} style={[styles.price, long && styles.longPrice, { color }]}>
          {price}
        </Text>
        <View style={styles.sizeLine}>
          {rank && <RankMark rank={rank} color={color} />}
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.small, { color }]}>
            {size}
          </Text>
        </View>
      </View>
      <View style={styles.warnings}>
        {closed && (
          <View style={styles.badge}>
            <Icon name="moon" tone="coral" size={9} />
          </View>
        )}
        {stale && (
          <View style={styles.badge}>
            <Icon name="time" tone="amber" size={12} />
          </View>
        )}
      </View>
      {count > 1 && (
        <View style={[styles.badge, styles.countBadge]}>
          <Text allowFontScaling={false} style={styles.small}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

function Dot({ count, closed, selected }: Props): ReactElement {
  return (
    <View testID="map-dot" style={styles.dotBox}>
      <View
        style={[
          styles.dot,
          closed && styles.closedDot,
          count > 1 && styles.dots,
          selected && styles.selectedDot,
        ]}
      >
        {count > 1 && (
          <Text allowFontScaling={false} tone={selected ? 'text' : 'muted'} style={styles.small}>
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A pin as both maps draw it. */
export function PinView(props: Props): ReactElement {
  return props.price === null ? <Dot {...props} /> : <Pill {...props} />;
}

export function HereView(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.here} />
    </View>
  );
}

export const HERE_BOX: Size = { width: 26, height: 26 };
const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const round = { ...centred, borderRadius: radius.pill } as const;

const styles = StyleSheet.create({
  pillBox: { ...PILL_BOX, alignItems: 'center', justifyContent: 'flex-end' },
  pill: {
    ...centred,
    minWidth: 52,
    maxWidth: PILL_BOX.width,
    height: 35,
    paddingHorizontal: 1,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: mapColors.pillEdge,
    backgroundColor: colors.raised,
  },
  best: {
    backgroundColor: colors.mint,
    borderColor: colors.text,
    borderWidth: 1.5,
    minWidth: PILL_BOX.width,
  },
  cheap: { backgroundColor: mapColors.cheapPill, borderColor: `${colors.mint}B3` },
  middling: {},
  dear: { backgroundColor: colors.ground, borderColor: mapColors.freeway },
  closed: { backgroundColor: colors.ground, borderColor: mapColors.pillEdge, borderStyle: 'dashed' },
  stale: { borderColor: colors.amber },
  selected: {
    backgroundColor: colors.action,
    borderColor: colors.text,
    borderWidth: 1.5,
    borderStyle: 'solid',
  },
  price: { paddingHorizontal: 2, fontFamily: fonts.heavy, fontSize: 14, lineHeight: 16, letterSpacing: -0.4 },
  longPrice: { fontSize: 12 },
  sizeLine: { flexDirection: 'row', alignItems: 'center', gap: 1, maxWidth: '100%' },
  small: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
  badge: { ...round, minWidth: 14, height: 14, backgroundColor: colors.ground },
  warnings: { position: 'absolute', top: 1, left: 2, flexDirection: 'row' },
  countBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 3,
    backgroundColor: mapColors.pillEdge,
  },
  dotBox: { ...DOT_TARGET, ...centred },
  dot: { ...round, width: 9, height: 9, backgroundColor: mapColors.label },
  closedDot: { backgroundColor: colors.ground, borderWidth: 1.5, borderColor: mapColors.label },
  dots: {
    width: 22,
    height: 22,
    borderWidth: 1,
    borderColor: mapColors.freeway,
    backgroundColor: colors.card,
  },
  selectedDot: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.action,
  },
  halo: { ...round, ...HERE_BOX, backgroundColor: `${colors.glow}40` },
  here: {
    ...round,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.glow,
  },
});
