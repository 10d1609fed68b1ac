export { ConfirmRoute as default } from '../../../../features/booking/booking-routes';
