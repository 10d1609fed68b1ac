import { toTimeOfDay } from '@salon/domain/wall-clock';
import { createTestBusiness } from '@salon/server/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { GRID_HEIGHT, toMinutes } from '../src/features/calendar/layout/grid-geometry';
import { openCalendar, swipeToPage } from './support/calendar-actions';
import { server, setCurrentTime } from './support/server';
import { pressButton } from './support/user-actions';

const OPENING_HOURS = [
  { weekday: 2, start: '09:00', end: '18:00' },
  { weekday: 3, start: '11:00', end: '18:00' },
];

const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => scrollToMock.mockClear());

async function openCalendarOnTuesday(currentTime, url = '/calendar') {
  await setCurrentTime(`2027-06-01T${currentTime}`);
  await openCalendar(await createTestBusiness(server, { openingHours: OPENING_HOURS }), url);
}

/** Jest has no layout, so the test reports the grid's size. */
function reportGridHeight(height = GRID_HEIGHT) {
  fireEvent(screen.getByRole('button', { name: /^Book on/ }), 'contentSizeChange', 390, height);
}

/** Lists the time at the top of the viewport after each scroll. */
function listTopTimes() {
  return scrollToMock.mock.calls.map(([{ y }]) => toTimeOfDay(toMinutes(y)));
}

test('opens today 45 minutes before the current time', async () => {
  await openCalendarOnTuesday('14:00');

  reportGridHeight();

  expect(listTopTimes()).toEqual(['13:15']);
});

test.each(['06:00', '22:00'])('opens today 45 minutes before the opening time at %s', async (currentTime) => {
  await openCalendarOnTuesday(currentTime);

  reportGridHeight();

  expect(listTopTimes()).toEqual(['08:15']);
});

test('opens another day 45 minutes before its own opening time', async () => {
  await openCalendarOnTuesday('14:00', '/calendar?date=2027-06-02');

  reportGridHeight();

  expect(listTopTimes()).toEqual(['10:15']);
});

test('does not scroll while the grid has no height', async () => {
  await openCalendarOnTuesday('14:00');

  reportGridHeight(0);

  expect(listTopTimes()).toEqual([]);
});

test('scrolls once a grid that mounted without a height is shown', async () => {
  await openCalendarOnTuesday('14:00');
  reportGridHeight(0);

  reportGridHeight();

  expect(listTopTimes()).toEqual(['13:15']);
});

test('does not scroll again after another layout', async () => {
  await openCalendarOnTuesday('14:00');
  reportGridHeight();

  reportGridHeight();

  expect(listTopTimes()).toHaveLength(1);
});

test('scrolls to the current time when Today is pressed', async () => {
  await openCalendarOnTuesday('14:00', '/calendar?date=2027-06-02');

  await pressButton('Today');

  expect(listTopTimes()).toEqual(['13:15']);
});

// Reanimated's mock ignores scroll events, so the viewport stays at midnight.
test("scrolls from today's closed hours to the next day's opening time", async () => {
  await openCalendarOnTuesday('14:00');

  await swipeToPage('next');

  expect(listTopTimes()).toEqual(['10:15']);
});
