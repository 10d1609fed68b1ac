export { AppointmentDetailScreen as default } from '../../../features/appointment-detail/appointment-detail-screen';
