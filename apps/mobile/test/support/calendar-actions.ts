import { toMinuteOfDay } from '@salon/domain/wall-clock';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TIME_AXIS_WIDTH, toPoints } from '../../src/features/calendar/layout/grid-geometry';
import { renderApp } from './render-app';
import { findButton } from './user-actions';

export async function openCalendar({ session }, url = '/calendar?date=2027-06-08') {
  const app = await renderApp({ session, url });
  await findButton('Today');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return app;
}

/** Returns the point just below `time`, in the middle of a column. */
export function getGridPoint(time, { columnIndex = 0, columnCount = 1 } = {}) {
  const columnWidth = (Dimensions.get('window').width - TIME_AXIS_WIDTH) / columnCount;
  return { x: TIME_AXIS_WIDTH + (columnIndex + 0.5) * columnWidth, y: toPoints(toMinuteOfDay(time)) + 2 };
}

/** `columnLabel` is a long date, followed in a team by a comma and the staff member's name. */
export async function tapSlot(columnLabel, time) {
  const column = await screen.findByRole('button', { name: `Book on ${columnLabel}` });
  const event = { nativeEvent: { locationY: getGridPoint(time).y } };
  for (const eventName of ['pressIn', 'pressOut', 'press']) {
    await act(async () => fireEvent(column, eventName, event));
  }
}

/** Long-presses the first point and moves through the others. Unlike `fireGestureHandler`, it renders in between. */
export async function dragThroughPoints([origin, ...points], { isCompleted = true } = {}) {
  const getHandlers = () => getByGestureTestId('drag-appointment').handlers;
  await act(async () => getHandlers().onStart(origin));
  for (const point of points) await act(async () => getHandlers().onUpdate(point));
  await act(async () => getHandlers().onEnd(points.at(-1), isCompleted));
}

export function swipeToPage(direction: 'next' | 'previous') {
  const sign = direction === 'next' ? -1 : 1;
  const event = { translationX: sign * 100, velocityX: sign * 1000 };
  return act(async () => fireGestureHandler(getByGestureTestId('swipe-grid'), [event]));
}
