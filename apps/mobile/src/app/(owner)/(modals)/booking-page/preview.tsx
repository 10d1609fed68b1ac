export { PreviewScreen as default } from '../../../../features/booking-page/preview-screen';
