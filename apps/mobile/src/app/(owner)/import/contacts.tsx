export { ContactImportScreen as default } from '../../../features/imports/contact-import-screen';
