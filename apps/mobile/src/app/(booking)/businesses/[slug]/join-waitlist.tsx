export { JoinWaitlistRoute as default } from '../../../../features/booking/booking-routes';
