export { AppointmentNotesScreen as default } from '../../../../../features/notes/notes-screens';
