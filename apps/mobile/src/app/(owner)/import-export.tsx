export { ImportExportScreen as default } from '../../features/import-export/import-export-screen';
