export { MergeClientScreen as default } from '../../../../../features/client-detail/merge-client-screen';
