import {
  HOURS_PER_DAY,
  rateMargin,
  type BandOutlook,
  type HourPrediction,
  type SignalRating,
} from '@callsign-lookup/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { BORDER_WIDTH, colors, spacing } from '../../ui/tokens';
import { ChartRow, getHourWidth, HourTicks, TICK_HOURS } from './ChartRow';
import { describeBandOutlook, formatBand, formatHour } from './outlookText';

/** The plots' coordinate system: each hour is a square of this size, stretched to fill its row. */
const CELL_SIZE = 12;

/** The height of a bar carries the rating, so the chart reads without color. */
const BARS: { rating: SignalRating; label: string; height: number; color: string }[] = [
  { rating: 'good', label: 'Good', height: 10, color: colors.positive },
  { rating: 'fair', label: 'Fair', height: 6, color: colors.warning },
  { rating: 'weak', label: 'Weak', height: 2.75, color: colors.textSecondary },
  { rating: 'closed', label: 'Closed', height: 0.5, color: colors.controlBorder },
];

const GRID_PATH = TICK_HOURS.map((hourUtc) => `M${hourUtc * CELL_SIZE} 0h0.75V${CELL_SIZE}h-0.75z`).join('');

function formatBarPath(hourUtc: number, height: number): string {
  return `M${hourUtc * CELL_SIZE + 1.5} ${(CELL_SIZE + height) / 2}v${-height}h${CELL_SIZE - 3}v${height}z`;
}

/** Fills its row with the highlighted current hour and, above that, the SVG `children`. */
function Plot({ currentHourUtc, children }: { currentHourUtc: number; children: ReactNode }) {
  return (
    <>
      <View style={[styles.currentHour, { left: getHourWidth(currentHourUtc) }]} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${HOURS_PER_DAY * CELL_SIZE} ${CELL_SIZE}`}
          preserveAspectRatio="none"
        >
          <Path fill={colors.border} d={GRID_PATH} />
          {children}
        </Svg>
      </View>
    </>
  );
}

function BandBars({ marginsDb }: { marginsDb: number[] }) {
  const ratings = marginsDb.map(rateMargin);
  return BARS.filter(({ rating }) => ratings.includes(rating)).map(({ rating, height, color }) => (
    <Path
      key={rating}
      fill={color}
      d={ratings
        .map((hourRating, hourUtc) => (hourRating === rating ? formatBarPath(hourUtc, height) : ''))
        .join('')}
    />
  ));
}

/** The label starts at the current hour in the first half of the day and ends at it in the second. */
function CurrentHourLabel({ currentHourUtc }: { currentHourUtc: number }) {
  const position =
    currentHourUtc < HOURS_PER_DAY / 2
      ? { left: getHourWidth(currentHourUtc) }
      : { right: getHourWidth(HOURS_PER_DAY - 1 - currentHourUtc) };
  return (
    <AppText variant="monoSmall" tone="onAccent" style={[styles.currentHourLabel, position]}>
      Now
    </AppText>
  );
}

function Legend() {
  return (
    <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
      {BARS.map(({ label, height, color }) => (
        <View key={label} style={[layout.row, styles.legendItem]}>
          <Svg
            width={CELL_SIZE}
            height={20}
            viewBox={`0 0 ${CELL_SIZE} ${CELL_SIZE}`}
            preserveAspectRatio="none"
          >
            <Path fill={color} d={formatBarPath(0, height)} />
          </Svg>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function describeMuf(mufsMhz: number[]): string {
  const describeExtreme = (mufMhz: number) =>
    `${Math.round(mufMhz)} megahertz at ${formatHour(mufsMhz.indexOf(mufMhz))}`;
  return `Maximum usable frequency: lowest ${describeExtreme(Math.min(...mufsMhz))}, highest ${describeExtreme(Math.max(...mufsMhz))}`;
}

interface BandChartProps {
  outlooks: BandOutlook[];
  predictions: HourPrediction[];
  currentHourUtc: number;
}

export function BandChart({ outlooks, predictions, currentHourUtc }: BandChartProps) {
  const mufsMhz = predictions.map(({ mufMhz }) => mufMhz);
  const mufScale = (CELL_SIZE - 1) / Math.max(...mufsMhz);
  const mufSteps = mufsMhz.map((mufMhz) => `V${(CELL_SIZE - mufMhz * mufScale).toFixed(2)}h${CELL_SIZE}`);
  return (
    <View testID="band-chart">
      <ChartRow>
        <CurrentHourLabel currentHourUtc={currentHourUtc} />
      </ChartRow>
      {[...outlooks].reverse().map((outlook) => (
        <ChartRow
          key={outlook.band}
          label={formatBand(outlook.band)}
          description={describeBandOutlook(outlook, currentHourUtc)}
        >
          {outlook.marginsDb ? (
            <Plot currentHourUtc={currentHourUtc}>
              <BandBars marginsDb={outlook.marginsDb} />
            </Plot>
          ) : (
            <AppText variant="caption" tone="muted" style={layout.shrink}>
              SSB not allowed
            </AppText>
          )}
        </ChartRow>
      ))}
      <ChartRow label="UTC">
        <HourTicks formatTick={(hourUtc) => formatHour(hourUtc).slice(0, 2)} />
      </ChartRow>
      <Legend />
      <ChartRow label="MUF" description={describeMuf(mufsMhz)}>
        <Plot currentHourUtc={currentHourUtc}>
          <Path
            fill={colors.textMuted}
            fillOpacity={0.7}
            d={`M0 ${CELL_SIZE}${mufSteps.join('')}V${CELL_SIZE}z`}
          />
        </Plot>
      </ChartRow>
      <ChartRow label="MHz">
        <HourTicks formatTick={(hourUtc) => mufsMhz[hourUtc]!.toFixed(0)} />
      </ChartRow>
    </View>
  );
}

const styles = StyleSheet.create({
  currentHour: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: getHourWidth(1),
    backgroundColor: colors.border,
    borderColor: colors.text,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
  },
  currentHourLabel: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.text,
  },
  legend: { justifyContent: 'center', columnGap: spacing.md, paddingBottom: spacing.sm },
  legendItem: { gap: spacing.xs },
});
