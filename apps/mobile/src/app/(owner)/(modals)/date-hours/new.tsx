export { DateHoursFormScreen as default } from '../../../../features/opening-hours/date-hours-form-screen';
