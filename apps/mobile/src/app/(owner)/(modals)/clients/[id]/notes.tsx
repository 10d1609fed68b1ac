export { ClientNotesScreen as default } from '../../../../../features/client-detail/client-notes-screen';
