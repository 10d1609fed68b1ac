export { BookingPageScreen as default } from '../../features/booking-page/booking-page-screen';
