import { minBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";
import { ALERT_COLORS, FONT_FAMILIES } from "@/constants/theme";
import { ALERT_LEVELS } from "@/domain/alerts/levels";
import type { Limits } from "@/domain/alerts/thresholds";
import { buildChart } from "@/domain/readings/chart";
import type { TimedValue } from "@/domain/readings/latestValues";
import { formatClockTime, type TimeRange } from "@/domain/time";
import { formatInputValue } from "@/domain/units/quantityInput";
import { formatQuantity, type Unit } from "@/domain/units/units";
import { formatCompassPoint } from "@/domain/weather/wind";
import { usePalette } from "@/hooks/usePalette";
import { Text } from "../ui/Text";

const MARGIN = { left: 34, right: 4, top: 8, bottom: 22 };
const PLOT_HEIGHT = 140;
export const CHART_HEIGHT = PLOT_HEIGHT + MARGIN.top + MARGIN.bottom;
const MAX_TOUCH_DISTANCE = 12;
const TIME_TICK_SPACING = 80;
const TIME_LABEL_HALF_WIDTH = 14;

/** Dashes lengthen with the level, so that the lines differ without colour. */
const LEVEL_DASHES = { warning: "2 4", critical: "6 4", emergency: "14 4" };

interface LineChartProps {
  label: string;
  /** In stored units and time order. */
  series: TimedValue[];
  range: TimeRange;
  unit: Unit;
  limits: Limits | undefined;
  isDirection: boolean;
}

export function LineChart({
  label,
  series,
  range,
  unit,
  limits,
  isDirection,
}: LineChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(300);
  const [touchedTs, setTouchedTs] = useState<number>();
  const plotWidth = width - MARGIN.left - MARGIN.right;

  const { xScale, yScale, yTicks, linePath, areaPath } = useMemo(
    () =>
      buildChart(
        series.map(({ ts, value }) => ({ ts, value: unit.fromStored(value) })),
        {
          range,
          width: plotWidth,
          height: PLOT_HEIGHT,
          isDirection,
          requiredValues: limits && [unit.fromStored(limits.warning)],
        },
      ),
    [series, unit, range, plotWidth, isDirection, limits],
  );
  const getY = (stored: number) => yScale(unit.fromStored(stored));
  const visibleLimits = ALERT_LEVELS.flatMap((level) =>
    limits ? { level, limit: limits[level], y: getY(limits[level]) } : [],
  ).filter(({ y }) => y >= -1 && y <= PLOT_HEIGHT + 1);

  const nearest =
    touchedTs === undefined
      ? undefined
      : minBy(series, ({ ts }) => Math.abs(ts - touchedTs));
  const touched =
    nearest &&
    Math.abs(xScale(nearest.ts) - xScale(touchedTs ?? 0)) <= MAX_TOUCH_DISTANCE
      ? nearest
      : undefined;
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedTs(xScale.invert(nativeEvent.locationX - MARGIN.left).getTime());
  const axisText = {
    fill: palette.muted,
    fontSize: 11,
    fontFamily: FONT_FAMILIES.medium,
  };

  return (
    <View className="gap-1">
      <Text
        aria-live="polite"
        variant={touchedTs === undefined ? "detail" : "detailStrong"}
        color={touchedTs === undefined ? "muted" : "text"}
      >
        {touchedTs === undefined
          ? "Touch the chart to read a value"
          : `${formatClockTime(touched?.ts ?? touchedTs)} · ${touched ? formatQuantity(touched.value, unit) : "no reading"}`}
      </Text>
      <View
        role="img"
        aria-label={`${label} chart, ending at ${formatQuantity(series.at(-1)?.value, unit)}`}
        pointerEvents="box-only"
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
            <Path d={areaPath} fill={palette.liveTint} />
            {yTicks.map((tick) => (
              <G key={tick} transform={`translate(0 ${yScale(tick)})`}>
                <Line x2={plotWidth} stroke={palette.line} />
                <SvgText x={-6} y={4} textAnchor="end" {...axisText}>
                  {isDirection ? formatCompassPoint(tick) : String(tick)}
                </SvgText>
              </G>
            ))}
            {xScale
              .ticks(Math.floor(plotWidth / TIME_TICK_SPACING))
              .filter(
                (tick) => xScale(tick) < plotWidth - TIME_LABEL_HALF_WIDTH,
              )
              .map((tick) => (
                <SvgText
                  key={tick.getTime()}
                  x={xScale(tick)}
                  y={PLOT_HEIGHT + 17}
                  textAnchor="middle"
                  {...axisText}
                >
                  {formatClockTime(tick.getTime())}
                </SvgText>
              ))}
            {visibleLimits.map(({ level, y }) => (
              <Line
                key={level}
                x2={plotWidth}
                y1={y}
                y2={y}
                stroke={ALERT_COLORS[level].background}
                strokeWidth={2}
                strokeDasharray={LEVEL_DASHES[level]}
              />
            ))}
            <Path
              d={linePath}
              fill="none"
              stroke={palette.live}
              strokeWidth={1.75}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {touched && (
              <Circle
                cx={xScale(touched.ts)}
                cy={getY(touched.value)}
                r={5}
                fill={palette.accent}
                stroke={palette.card}
                strokeWidth={2}
              />
            )}
          </G>
        </Svg>
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {visibleLimits.map(({ level, limit }) => (
          <View key={level} className="flex-row items-center gap-1.5">
            <Svg aria-hidden width={16} height={2}>
              <Line
                x2={16}
                y1={1}
                y2={1}
                stroke={ALERT_COLORS[level].background}
                strokeWidth={2}
                strokeDasharray={LEVEL_DASHES[level]}
              />
            </Svg>
            <Text variant="small" color="muted">
              {level} {formatInputValue(limit, unit)} {unit.symbol}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
