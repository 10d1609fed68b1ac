export { BusinessDetailsScreen as default } from '../../../features/salon/business-details-screen';
