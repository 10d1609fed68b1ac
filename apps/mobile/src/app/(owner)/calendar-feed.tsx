export { CalendarFeedScreen as default } from '../../features/exports/calendar-feed-screen';
