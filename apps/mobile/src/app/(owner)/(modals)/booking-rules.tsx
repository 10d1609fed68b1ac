export { BookingRulesScreen as default } from '../../../features/salon/booking-rules-screen';
