import { getWeekday, type LocalDate } from '@salon/domain/local-date';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { typography } from '@salon/ui/theme/metrics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

const TOP_MARGIN = 8;
const DAY_AXIS_HEIGHT = 22;
const DAY_LABEL_WIDTH = 36;
const LABEL_HEIGHT = typography.caption.lineHeight;
const CHARACTER_WIDTH = 8;

export interface ChartScale {
  dayWidth: number;
  /** The centre of a day's column. */
  getX: (dayIndex: number) => number;
  getY: (value: number) => number;
}

interface DayChartProps {
  /** The chart's values in words, for screen readers. */
  description: string;
  dates: LocalDate[];
  height: number;
  maxValue: number;
  formatValue: (value: number) => string;
  children: (scale: ChartScale) => ReactNode;
}

/** The axes and grid lines of a chart with one column per day. `children` draws the data. */
export function DayChart({ description, dates, height, maxValue, formatValue, children }: DayChartProps): ReactNode {
  const colors = useColors();
  const { formatShortWeekday } = useFormatters();
  const [width, setWidth] = useState(0);

  const ticks = [0, maxValue / 2, maxValue];
  const plotWidth = Math.max(0, width - (formatValue(maxValue).length + 1) * CHARACTER_WIDTH);
  const baseline = height - DAY_AXIS_HEIGHT;
  const dayWidth = plotWidth / dates.length;
  const getX = (dayIndex: number): number => (dayIndex + 0.5) * dayWidth;
  const getY = (value: number): number => baseline - (value / maxValue) * (baseline - TOP_MARGIN);

  function getDayLabel(date: LocalDate, dayIndex: number): string | null {
    if (dates.length <= 7) return formatShortWeekday(getWeekday(date));
    return dayIndex % 7 === 0 ? String(dayIndex + 1) : null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {ticks.map((value) => (
          <Line key={value} x2={plotWidth} y1={getY(value)} y2={getY(value)} stroke={colors.separator} />
        ))}
        {children({ dayWidth, getX, getY })}
      </Svg>
      {ticks.map((value) => (
        <AxisLabel key={value} text={formatValue(value)} position={{ right: 0, top: getY(value) - LABEL_HEIGHT / 2 }} />
      ))}
      {dates.map((date, dayIndex) => (
        <AxisLabel
          key={date}
          text={getDayLabel(date, dayIndex)}
          position={{ bottom: 0, left: getX(dayIndex) - DAY_LABEL_WIDTH / 2, width: DAY_LABEL_WIDTH }}
        />
      ))}
    </View>
  );
}

/** The axes have a fixed size, so their labels do not scale with the system's text size. */
function AxisLabel({ text, position }: { text: string | null; position: TextStyle }): ReactNode {
  if (!text) return null;
  return (
    <Text
      variant="caption"
      color="textMuted"
      isCentered
      isNumeric
      allowFontScaling={false}
      style={[styles.label, position]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
