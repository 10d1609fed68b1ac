export { DayWaitlistScreen as default } from '../../../features/waitlist/day-waitlist-screen';
