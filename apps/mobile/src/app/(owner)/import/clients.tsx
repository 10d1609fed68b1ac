export { ClientImportScreen as default } from '../../../features/imports/client-import-screen';
