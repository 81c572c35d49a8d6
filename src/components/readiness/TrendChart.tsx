import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import {
  type CartesianChartTheme,
  LineChart,
  type LineChartSeries,
} from 'react-native-chart-kit/v2';
import { formatDate, formatNumber } from '../../domain/common/format';
import type { Trend } from '../../domain/readiness/trends';
import { colors, textVariants } from '../../theme';

export const CHART_HEIGHT = 190;
export const RANGE_OPACITY = 0.14;
const MAX_WEEKDAY_POINT_COUNT = 7;

/** Values that the axis always includes, in plotted units. */
const AXIS_ANCHORS: Partial<Record<Trend['name'], number[]>> = {
  readiness: [0],
  load: [0],
  sleepMin: [6],
};

const CHART_THEME: CartesianChartTheme = {
  background: colors.transparent,
  plotBackground: colors.transparent,
  grid: colors.borderStrong,
  axis: colors.borderStrong,
  text: colors.textMuted,
  mutedText: colors.textMuted,
  typography: {
    fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
    axisLabelSize: textVariants.micro.fontSize,
  },
};

type ChartRow = { label: string; value: number | null; reference: number | null };

const VALUE_SERIES: LineChartSeries<ChartRow> = {
  yKey: 'value',
  color: colors.water,
  strokeWidth: 2,
};
const REFERENCE_SERIES: LineChartSeries<ChartRow> = {
  yKey: 'reference',
  color: colors.textMuted,
  strokeWidth: 2,
  strokeDasharray: [4, 5],
  dot: false,
};

interface Props {
  trend: Trend;
  width: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

function buildChartModel({ name, points, range }: Trend): {
  rows: ChartRow[];
  min: number;
  max: number;
  divisor: number;
} {
  // Sleep is plotted in hours, so that the ticks are round.
  const divisor = name === 'sleepMin' ? 60 : 1;
  const rows = points.map(({ date, value, reference = null }) => {
    const [weekday, ...dayAndMonth] = formatDate(date).split(' ');
    return {
      label: points.length > MAX_WEEKDAY_POINT_COUNT ? dayAndMonth.join(' ') : weekday,
      value: value === null ? null : value / divisor,
      reference,
    };
  });
  const extents = [
    ...rows.flatMap(({ value, reference }) => [value, reference]).filter(value => value !== null),
    ...(range ? [range.min / divisor, range.max / divisor] : []),
    ...(AXIS_ANCHORS[name] ?? []),
  ];
  return { rows, min: Math.min(...extents), max: Math.max(...extents), divisor };
}

export function TrendChart({ trend, width, selectedIndex, onSelect }: Props): ReactNode {
  const { rows, min, max, divisor } = useMemo(() => buildChartModel(trend), [trend]);
  const { name, label, range } = trend;
  return (
    <LineChart
      accessibilityLabel={`${label} over ${rows.length} days`}
      data={rows}
      xKey="label"
      series={name === 'load' ? [REFERENCE_SERIES, VALUE_SERIES] : [VALUE_SERIES]}
      width={width}
      height={CHART_HEIGHT}
      theme={CHART_THEME}
      legend={false}
      tooltip={false}
      showHorizontalGridLines
      labelStrategy="skip"
      labelMinGap={rows.length > MAX_WEEKDAY_POINT_COUNT ? 20 : 4}
      yDomain={{ min, max, nice: true }}
      formatYLabel={value => `${formatNumber(value, 1)}${divisor > 1 ? ' h' : ''}`}
      dots={{ radius: rows.length > 30 ? 1.5 : 2.5, fill: 'series', strokeWidth: 0 }}
      activeDot={{ radius: 5, fill: 'series', stroke: colors.text, strokeWidth: 2 }}
      crosshair={{ color: colors.textMuted }}
      referenceBands={
        range
          ? [
              {
                y1: range.min / divisor,
                y2: range.max / divisor,
                color: colors.green,
                opacity: RANGE_OPACITY,
              },
            ]
          : []
      }
      selectedIndex={selectedIndex}
      interaction={{ mode: 'scrub', onSelect: ({ index }) => onSelect(index) }}
    />
  );
}
