export { EditClientScreen as default } from '../../../../../features/client-detail/edit-client-screen';
