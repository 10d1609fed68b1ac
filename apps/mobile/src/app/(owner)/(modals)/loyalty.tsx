export { LoyaltyScreen as default } from '../../../features/salon/loyalty-screen';
