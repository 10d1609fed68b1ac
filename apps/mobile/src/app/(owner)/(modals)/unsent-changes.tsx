export { UnsentChangesScreen as default } from '../../../features/unsent-changes/unsent-changes-screen';
