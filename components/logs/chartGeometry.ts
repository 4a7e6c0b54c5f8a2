import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { downsampleSeries, type ReadingSeries, type SeriesPoint } from '@/lib/domain/logs/series';
import type { TargetRange } from '@/lib/domain/schemas';

export const CHART_HEIGHT = 148;
const PLOT_TOP = 10;
const PLOT_BOTTOM = 122;
const PLOT_INSET = 8;
const WATER_CHANGE_TOP = 134;
const WATER_CHANGE_HEIGHT = 8;
const BUCKET_WIDTH = 4;
const MIN_MARK_SPACING = 4;
const TICK_COUNT = 3;
const MIN_BAND_HEIGHT = 6;
/** A tap mostly selects by time; its height decides between points that are close in time. */
const VERTICAL_DISTANCE_WEIGHT = 0.15;

export interface PlottedPoint extends SeriesPoint {
  x: number;
  y: number;
}

interface ChartInput {
  series: ReadingSeries;
  targetRange: TargetRange | null;
  width: number;
  /** Converts a stored value to the unit of the axis. */
  convertValue: (value: number) => number;
}

function getValueDomain(values: number[]): [number, number] {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  const max = values.reduce((highest, value) => Math.max(highest, value), -Infinity);
  return min < max ? [min, max] : [Math.max(0, min - 1), max + 1];
}

/** Lays out a series that has at least one point. */
export function computeChartGeometry({ series, targetRange, width, convertValue }: ChartInput) {
  const bounds = [targetRange?.min, targetRange?.max].filter((bound) => typeof bound === 'number');
  const values = [...series.points.map(({ value }) => value), ...bounds].map(convertValue);
  const scaleX = scaleLinear([series.startTime, series.endTime], [PLOT_INSET, width - PLOT_INSET]);
  const scaleY = scaleLinear(getValueDomain(values), [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const getY = (value: number) => scaleY(convertValue(value));
  const plotPoint = (point: SeriesPoint): PlottedPoint => ({
    ...point,
    x: scaleX(point.time),
    y: getY(point.value),
  });

  function getBand({ min, max }: TargetRange) {
    const top = max === null ? 0 : getY(max);
    const bottom = min === null ? PLOT_BOTTOM + PLOT_INSET : getY(min);
    const height = Math.max(MIN_BAND_HEIGHT, bottom - top);
    return { y: (top + bottom - height) / 2, height };
  }

  const visiblePoints = downsampleSeries(series, Math.ceil(width / BUCKET_WIDTH)).map(plotPoint);
  // Marks that would overlap are merged, so that a long period does not show a solid bar.
  const waterChangeXs = new Map(
    series.waterChangeTimes
      .map((time) => scaleX(time))
      .map((x) => [Math.round(x / MIN_MARK_SPACING), x])
  ).values();
  return {
    points: series.points.map(plotPoint),
    visiblePoints,
    linePath:
      line<PlottedPoint>(
        ({ x }) => x,
        ({ y }) => y
      )(visiblePoints) ?? '',
    waterChangePath: Array.from(
      waterChangeXs,
      (x) => `M${x} ${WATER_CHANGE_TOP}v${WATER_CHANGE_HEIGHT}`
    ).join(''),
    band: targetRange && getBand(targetRange),
    ticks: scaleY.ticks(TICK_COUNT).map((value) => ({ value, y: scaleY(value) })),
  };
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  x: number,
  y: number
): PlottedPoint {
  const getDistance = (point: PlottedPoint) =>
    Math.hypot(point.x - x, (point.y - y) * VERTICAL_DISTANCE_WEIGHT);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest
  );
}

/** One path for many circles, so that a long series stays a single native view. */
export function buildCirclesPath(points: readonly PlottedPoint[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return points
    .map(({ x, y }) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`)
    .join('');
}
