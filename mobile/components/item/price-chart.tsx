import { formatMoney, type Day, type HistoryRange, type PricePoint } from '@eighth-mile/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colors, space, textStyles } from '@/constants/theme';
import { describeSeries, formatPastDay } from '@/lib/item/history-wording';
import { heightOf, seriesOf, stepLines, type PriceSeries, type Spot } from '@/lib/item/price-chart';

const HEIGHT = 120;
const DOT_RADIUS = 4;
/** Puts the highest and lowest price level with the middle of their labels. */
const INSET = textStyles.small.lineHeight / 2;

const toPoints = (spots: Spot[]): string => spots.map(({ x, y }) => `${x},${y}`).join(' ');

function Plot({
  series,
  levels,
  width,
}: {
  series: PriceSeries;
  levels: number[];
  width: number;
}): ReactElement {
  const frame = { left: DOT_RADIUS, right: width - DOT_RADIUS, top: INSET, bottom: HEIGHT - INSET };
  const lines = stepLines(series, frame);
  const end = lines.at(-1)?.at(-1);
  return (
    <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      {levels.map((price) => {
        const y = heightOf(price, series, frame);
        return (
          <Line key={price} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="3 4" />
        );
      })}
      {lines.map((line, at) => {
        const ground = [...line.slice(-1), ...line.slice(0, 1)].map(({ x }) => ({ x, y: HEIGHT }));
        return (
          <G key={at}>
            <Polygon points={toPoints([...line, ...ground])} fill={colors.glow} fillOpacity={0.14} />
            <Polyline
              testID="price-line"
              points={toPoints(line)}
              fill="none"
              stroke={colors.violet}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        );
      })}
      {end && <Circle cx={end.x} cy={end.y} r={DOT_RADIUS} fill={colors.text} />}
    </Svg>
  );
}

interface Props {
  points: PricePoint[];
  range: HistoryRange;
  today: Day;
}

export function PriceChart({ points, range, today }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const series = seriesOf(points, range, today);
  if (!series) {
    return (
      <View style={styles.empty}>
        <Text tone="muted">No price seen in the past {range}</Text>
      </View>
    );
  }

  const levels = [...new Set([series.highestCents, series.lowestCents])];
  return (
    <View accessible role="img" aria-label={describeSeries(series, range, today)} style={styles.chart}>
      <View style={[styles.levels, levels.length === 1 && styles.oneLevel]}>
        {levels.map((price) => (
          <Text key={price} variant="small" tone="muted">
            {formatMoney(price)}
          </Text>
        ))}
      </View>
      <View style={styles.body}>
        <View
          testID="price-plot"
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && <Plot series={series} levels={levels} width={width} />}
        </View>
        <View style={styles.dates}>
          <Text variant="small" tone="muted">
            {formatPastDay(series.firstDay, today)}
          </Text>
          <Text variant="small" tone="muted">
            Today
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  levels: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  oneLevel: { justifyContent: 'center' },
  body: { flex: 1, gap: space.xs },
  plot: { height: HEIGHT },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  empty: { minHeight: HEIGHT + space.page, alignItems: 'center', justifyContent: 'center' },
});
