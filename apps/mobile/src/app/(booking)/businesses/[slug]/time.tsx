export { PickTimeRoute as default } from '../../../../features/booking/booking-routes';
