export { ClientDetailScreen as default } from '../../../features/client-detail/client-detail-screen';
