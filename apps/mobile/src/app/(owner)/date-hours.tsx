export { DateHoursScreen as default } from '../../features/opening-hours/date-hours-screen';
