export { CalendarImportScreen as default } from '../../../features/imports/calendar-import-screen';
