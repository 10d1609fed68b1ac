import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline, Rect } from 'react-native-svg';
import type { ChartScale } from './day-chart';

interface SeriesProps {
  scale: ChartScale;
  /** One value per day. */
  values: number[];
  color: string;
}

interface BarSeriesProps extends SeriesProps {
  /** The left and right edge of a bar, in day widths from the centre of its day. */
  edges: [number, number];
}

export function BarSeries({ scale, values, color, edges: [left, right] }: BarSeriesProps): ReactNode {
  const { dayWidth, getX, getY } = scale;
  return values.map((value, dayIndex) => (
    <Rect
      key={dayIndex}
      x={getX(dayIndex) + left * dayWidth}
      y={getY(value)}
      width={(right - left) * dayWidth}
      height={getY(0) - getY(value)}
      rx={3}
      fill={color}
    />
  ));
}

export function LineSeries({ scale, values, color, isReference }: SeriesProps & { isReference?: boolean }): ReactNode {
  const { getX, getY } = scale;
  const lastValue = values.at(-1);
  if (lastValue === undefined) return null;

  const points = values.map((value, dayIndex) => `${getX(dayIndex)},${getY(value)}`).join(' ');
  if (isReference)
    return <Polyline points={points} fill="none" stroke={color} strokeWidth={1.5} strokeDasharray="4 4" />;

  const lastX = getX(values.length - 1);
  return (
    <>
      <Polygon points={`${getX(0)},${getY(0)} ${points} ${lastX},${getY(0)}`} fill={color} fillOpacity={0.12} />
      <Polyline points={points} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      <Circle cx={lastX} cy={getY(lastValue)} r={4} fill={color} />
    </>
  );
}
