export { BookingLayout as default } from '../../shell/booking-layout';
