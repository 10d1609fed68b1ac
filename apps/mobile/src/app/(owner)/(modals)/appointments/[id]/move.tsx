export { MoveAppointmentScreen as default } from '../../../../../features/appointment-detail/move-appointment-screen';
