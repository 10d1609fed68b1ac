export { SalonScreen as default } from '../../../features/salon/salon-screen';
