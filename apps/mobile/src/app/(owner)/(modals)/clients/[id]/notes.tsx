export { ClientNotesScreen as default } from '../../../../../features/notes/notes-screens';
