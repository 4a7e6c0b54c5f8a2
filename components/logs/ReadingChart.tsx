import { milliseconds } from 'date-fns/milliseconds';
import { useMemo, useState } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useThemeColors } from '@/components/ui/theme';
import { useFormat } from '@/hooks/useFormat';
import {
  getReadingStatus,
  getTargetRange,
  isOutOfRange,
  READING_DEFINITIONS,
  type Reading,
  type TankTargets,
} from '@/lib/domain/logs/readings';
import { formatReading, toDisplayValue } from '@/lib/domain/logs/readingText';
import type { ReadingSeries, SeriesPoint } from '@/lib/domain/logs/series';

import {
  buildCirclesPath,
  CHART_HEIGHT,
  computeChartGeometry,
  findNearestPoint,
} from './chartGeometry';

const AXIS_WIDTH = 38;
const AXIS_LABEL_HEIGHT = 16;
const AXIS_MAX_FONT_SCALE = 1.1;
/** With more points than this, only those out of range get a marker. */
const MAX_MARKED_POINTS = 32;
const MAX_DAY_AXIS_DURATION_MS = milliseconds({ months: 6 });
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ReadingChartProps {
  tank: TankTargets;
  reading: Reading;
  series: ReadingSeries;
  /** One of `series.points`. */
  selectedPoint: SeriesPoint;
  onSelect: (entryId: string) => void;
}

/** A touch selects the nearest point. A screen reader steps through the points as in a slider. */
export function ReadingChart({
  tank,
  reading,
  series,
  selectedPoint,
  onSelect,
}: ReadingChartProps) {
  const format = useFormat();
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);

  const drawing = useMemo(() => {
    if (width <= 0) return null;
    const geometry = computeChartGeometry({
      series,
      width,
      targetRange: getTargetRange(tank, reading),
      convertValue: (value) => toDisplayValue(format, reading, value),
    });
    const { visiblePoints } = geometry;
    const isSparse = visiblePoints.length <= MAX_MARKED_POINTS;
    const badPoints = visiblePoints.filter(({ value }) =>
      isOutOfRange(getReadingStatus(tank, reading, value))
    );
    return {
      ...geometry,
      isSparse,
      markerPath: isSparse ? buildCirclesPath(visiblePoints, 3.5) : '',
      badMarkerPath: buildCirclesPath(badPoints, isSparse ? 5 : 2.5),
    };
  }, [format, reading, series, tank, width]);

  const selectedIndex = series.points.indexOf(selectedPoint);
  const cursor = drawing?.points[selectedIndex];
  const isSelectionBad = isOutOfRange(getReadingStatus(tank, reading, selectedPoint.value));

  function formatAxisDate(time: number) {
    const date = new Date(time);
    if (time === series.endTime) return format.formatDay(date);
    const isLongPeriod = series.endTime - series.startTime > MAX_DAY_AXIS_DURATION_MS;
    return format.formatDate(date, { month: 'short', [isLongPeriod ? 'year' : 'day']: 'numeric' });
  }

  function selectTouchedPoint({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    if (drawing) onSelect(findNearestPoint(drawing.points, locationX, locationY).entryId);
  }

  function selectAdjacentPoint({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const point = series.points[selectedIndex + (actionName === 'increment' ? 1 : -1)];
    if (point) onSelect(point.entryId);
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={`${READING_DEFINITIONS[reading].label} chart`}
        aria-valuemin={0}
        aria-valuemax={series.points.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={`${formatReading(format, { reading, value: selectedPoint.value })}, ${format.formatDay(new Date(selectedPoint.time))}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedPoint}
        onResponderRelease={selectTouchedPoint}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - AXIS_WIDTH)}
        style={{ height: CHART_HEIGHT }}
      >
        {drawing && (
          // Without pointer events, `locationX` is always relative to the parent view.
          <View className="pointer-events-none absolute inset-0">
            <Svg width={width} height={CHART_HEIGHT}>
              {drawing.band && (
                <Rect {...drawing.band} width={width} rx={6} fill={colors.greenSoft} />
              )}
              <Path
                d={drawing.ticks.map(({ y }) => `M0 ${y}h${width}`).join('')}
                stroke={colors.outline}
                strokeOpacity={0.25}
                strokeDasharray="2 4"
              />
              <Path
                d={drawing.waterChangePath}
                stroke={colors.cyan}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
              {cursor && (
                <Line
                  x1={cursor.x}
                  x2={cursor.x}
                  y1={0}
                  y2={CHART_HEIGHT}
                  stroke={colors.primary}
                  strokeOpacity={0.25}
                />
              )}
              <Path
                d={drawing.linePath}
                fill="none"
                stroke={colors.primary}
                strokeWidth={drawing.isSparse ? 2.25 : 1.25}
                strokeLinejoin="round"
              />
              <Path
                d={drawing.markerPath}
                fill={colors.card}
                stroke={colors.primary}
                strokeWidth={2}
              />
              <Path d={drawing.badMarkerPath} fill={colors.orange} />
              {cursor && (
                <Circle
                  cx={cursor.x}
                  cy={cursor.y}
                  r={6.5}
                  fill={isSelectionBad ? colors.orange : colors.primary}
                  stroke={colors.card}
                  strokeWidth={2}
                />
              )}
            </Svg>
            {drawing.ticks.map(({ value, y }) => (
              <AppText
                key={value}
                variant="caption"
                maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
                className="absolute right-0"
                style={{ top: y - AXIS_LABEL_HEIGHT / 2 }}
              >
                {format.formatNumber(value)}
              </AppText>
            ))}
          </View>
        )}
      </View>
      <View aria-hidden className="flex-row justify-between" style={{ marginRight: AXIS_WIDTH }}>
        {[series.startTime, (series.startTime + series.endTime) / 2, series.endTime].map((time) => (
          <AppText key={time} variant="caption" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
            {formatAxisDate(time)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
