export { OpeningHoursScreen as default } from '../../../features/opening-hours/opening-hours-screen';
