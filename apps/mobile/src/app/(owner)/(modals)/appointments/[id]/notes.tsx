export { AppointmentNotesScreen as default } from '../../../../../features/appointment-detail/appointment-notes-screen';
