export { BusinessRoute as default } from '../../../../features/booking/booking-routes';
